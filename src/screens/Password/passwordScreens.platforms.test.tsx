import { screen, userEvent } from "@testing-library/react-native";

import { advanceTime } from "@test/advanceTime";
import { PASSWORD, WORKER } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

const NEW_PASSWORD = "a-new-password";
const REQUEST_ROUTE = "POST /auth/password-reset";
const CONFIRM_ROUTE = "POST /auth/password-reset/confirm";

function enterText(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

async function openFromSignIn(buttonName, email = "ana@example.com") {
  const context = await renderApp();
  await enterText("E-mail", email);
  await pressButton(buttonName);
  return context;
}

async function submitCode(code, password = NEW_PASSWORD) {
  await enterText("8-digit code", code);
  await enterText("New password", password);
  await pressButton("Save and sign in");
}

describe("requesting a code", () => {
  test("uses the address typed on the sign-in screen and the app's language", async () => {
    const { server } = await openFromSignIn("Forgot your password?");

    await pressButton("Send code");

    expect(server.getRequests(REQUEST_ROUTE)[0].body).toEqual({
      email: "ana@example.com",
      language: "en",
    });
  });

  test("refuses a malformed address", async () => {
    await openFromSignIn("Forgot your password?", "ana@example");

    await pressButton("Send code");

    expect(screen.getByText("Enter an e-mail like name@company.com.")).toBeVisible();
  });

  test("reports a missing connection", async () => {
    const { device } = await openFromSignIn("Forgot your password?");
    device.setAirplaneMode(true);

    await pressButton("Send code");

    expect(screen.getByText("No connection")).toBeVisible();
  });

  test("can be repeated only after a minute", async () => {
    const { server } = await openFromSignIn("Forgot your password?");
    await pressButton("Send code");
    expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

    await advanceTime(61_000);
    await pressButton("Send a new code");

    expect(server.getRequests(REQUEST_ROUTE)).toHaveLength(2);
  });
});

describe("entering a code", () => {
  test("signs in with the new password", async () => {
    const { server } = await openFromSignIn("I have a code");

    await submitCode("12345678");

    expect(screen).toHavePathname("/home");
    expect(server.state.passwordByUserId.get(WORKER.id)).toBe(NEW_PASSWORD);
  });

  test("does not replace the invitation's code with a new one", async () => {
    const { server } = await openFromSignIn("I have a code");

    expect(server.getRequests(REQUEST_ROUTE)).toEqual([]);
  });

  test.each([
    ["87654321", NEW_PASSWORD, "That code is wrong or has expired."],
    ["1234", NEW_PASSWORD, "Enter the 8 digits from the e-mail."],
    ["12345678", "short", "Use at least 8 characters."],
  ])("refuses code %s with password %s", async (code, password, expectedMessage) => {
    await openFromSignIn("I have a code");

    await submitCode(code, password);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test("signs in on a second attempt after a lost reply has spent the code", async () => {
    const { server } = await openFromSignIn("I have a code");
    server.dropReplies(CONFIRM_ROUTE, { count: 1 });
    await submitCode("12345678");
    await advanceTime(15_000);
    server.failRequests(CONFIRM_ROUTE, 422, { code: "invalid_code" });

    await pressButton("Save and sign in");

    expect(screen).toHavePathname("/home");
  });

  test("still refuses a wrong code after an interrupted attempt", async () => {
    const { server } = await openFromSignIn("I have a code");
    server.failRequests(CONFIRM_ROUTE, 503, { count: 1 });
    await submitCode("87654321");

    await pressButton("Save and sign in");

    expect(screen.getByText("That code is wrong or has expired.")).toBeVisible();
  });
});

describe("changing the password", () => {
  async function changePassword(currentPassword) {
    const context = await renderApp({ user: WORKER, path: "/settings" });
    await pressButton("Change password");
    await enterText("Current password", currentPassword);
    await enterText("New password", NEW_PASSWORD);
    await pressButton("Save password");
    return context;
  }

  test("saves it and returns to Settings", async () => {
    const { server } = await changePassword(PASSWORD);

    expect(server.state.passwordByUserId.get(WORKER.id)).toBe(NEW_PASSWORD);
    expect(screen).toHavePathname("/settings");
  });

  test("explains a wrong current password", async () => {
    await changePassword("not-my-password");

    expect(screen.getByText("That is not your current password.")).toBeVisible();
  });
});
