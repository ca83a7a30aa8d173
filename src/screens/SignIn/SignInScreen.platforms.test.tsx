import { screen, userEvent } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { PASSWORD, WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { renderApp } from "@test/renderApp";

async function pressSignIn() {
  await userEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await flushPendingWork();
}

async function submitCredentials(password: string) {
  await userEvent.paste(screen.getByLabelText("E-mail"), "ana@example.com");
  await userEvent.paste(screen.getByLabelText("Password"), password);
  await pressSignIn();
}

test("opens Home after a worker signs in", async () => {
  await renderApp();

  await submitCredentials(PASSWORD);

  expect(screen).toHavePathname("/home");
});

test('shows "Wrong credentials" for a wrong password', async () => {
  await renderApp();

  await submitCredentials("wrong-password");

  expect(screen.getByText("Wrong credentials")).toBeVisible();
});

test('shows "No connection" in airplane mode', async () => {
  const { device } = await renderApp();
  device.setAirplaneMode(true);

  await submitCredentials(PASSWORD);

  expect(screen.getByText("No connection")).toBeVisible();
});

test("explains a rate limit", async () => {
  const { server } = await renderApp();
  server.failRequests("POST /auth/login", 429);

  await submitCredentials(PASSWORD);

  expect(screen.getByText("Too many attempts. Wait a few minutes and try again.")).toBeVisible();
});

test("keeps the typed input after a failure", async () => {
  await renderApp();

  await submitCredentials("wrong-password");

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("ana@example.com");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("wrong-password");
});

test("names the empty fields without sending a request", async () => {
  const { server } = await renderApp();

  await pressSignIn();

  expect(screen.getByText("Enter your e-mail.")).toBeVisible();
  expect(screen.getByText("Enter your password.")).toBeVisible();
  expect(server.getRequests()).toEqual([]);
});

test("disables the button while the request is pending", async () => {
  const { server } = await renderApp();
  server.suspendRequests("POST /auth/login");

  await submitCredentials(PASSWORD);

  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
});

test("explains that the server ended the session", async () => {
  const { server, session } = await renderApp({ user: WORKER });
  server.revokeSessions();

  void Promise.allSettled([session.api.getCurrentUser()]);

  expect(await screen.findByText("Your session has ended")).toBeVisible();
});

test("follows the phone's language", async () => {
  const device = createFakeDevice();
  device.phone.languageTags = ["es-MX"];

  await renderApp({ device });

  expect(screen.getByLabelText("Contraseña")).toBeVisible();
});
