import { act, screen, userEvent } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { ADMIN, buildSchedule, SUPERVISOR, WORKER } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { renderApp } from "@test/renderApp";
import { takeConsoleMessages } from "@test/setup/consoleMessages";
import { signInUser, startSession } from "@test/startSession";
import { createTestServer } from "@test/testServer";

const TAB_LABEL_PATTERN = /^(Home|Route|Stores|Team|Alerts|Reports|Manage|Settings)$/;

function listTabLabels() {
  const tabs = screen.getAllByLabelText(TAB_LABEL_PATTERN);
  return tabs.map((tab) => tab.props.accessibilityLabel);
}

function createConfiguredServer() {
  return createTestServer({ schedules: [buildSchedule()] });
}

describe.each([
  { user: WORKER, startPath: "/home", tabs: ["Home", "Route", "Stores", "Settings"] },
  { user: SUPERVISOR, startPath: "/team", tabs: ["Team", "Alerts", "Reports", "Settings"] },
  { user: ADMIN, startPath: "/team", tabs: ["Team", "Alerts", "Reports", "Manage", "Settings"] },
])("role $user.role", ({ user, startPath, tabs }) => {
  test(`starts on ${startPath}`, async () => {
    await renderApp({ user, server: createConfiguredServer() });

    expect(screen).toHavePathname(startPath);
  });

  test(`has the tabs ${tabs.join(", ")}`, async () => {
    await renderApp({ user, server: createConfiguredServer() });

    expect(listTabLabels()).toEqual(tabs);
  });
});

test("an admin starts on Manage until a route is scheduled", async () => {
  await renderApp({ user: ADMIN });

  expect(screen).toHavePathname("/manage");
});

test("an admin starts on Team when the set-up state cannot be loaded", async () => {
  const server = createTestServer();
  server.failRequests("GET /organisation/summary", 503);

  await renderApp({ user: ADMIN, server });

  expect(screen).toHavePathname("/team");
});

test.each([
  ["a signed-out user", "/home", "/sign-in", undefined],
  ["a worker", "/sign-in", "/home", WORKER],
  ["a worker", "/team", "/home", WORKER],
  ["a worker", "/unknown", "/home", WORKER],
  ["a supervisor", "/manage", "/team", SUPERVISOR],
  ["a supervisor", "/home", "/team", SUPERVISOR],
])("redirects %s from %s to %s", async (_audience, path, expectedPath, user) => {
  await renderApp({ user, path });

  expect(screen).toHavePathname(expectedPath);
});

test("opens Home on a cold start in airplane mode", async () => {
  const { device, restartApp } = await renderApp({ user: WORKER });
  device.setAirplaneMode(true);

  await restartApp();

  expect(screen).toHavePathname("/home");
});

test("returns to the sign-in screen after a sign-out", async () => {
  const { services } = await renderApp({ user: WORKER, path: "/settings" });

  await act(() => services.sessionManager.signOut());

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
});

test("unsaved changes do not block a forced sign-out", async () => {
  const { server, device } = await renderAdminScreen("products/new");
  await fillFields({ "Product name": "Cola 2 l", SKU: "00418" });
  server.revokeSessions();

  await pressButton("Save product");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
  expect(device.system.showConfirmation).not.toHaveBeenCalled();
});

test("opens the next user's own start screen", async () => {
  const { services } = await renderApp({ user: WORKER, path: "/settings" });
  await act(() => services.sessionManager.signOut());

  await act(() => signInUser(services, SUPERVISOR));
  await flushPendingWork();

  expect(screen).toHavePathname("/team");
});

test("replaces the tabs when the user's role changes", async () => {
  const { server, restartApp } = await renderApp({ user: WORKER });
  server.state.users.find(({ id }) => id === WORKER.id).role = "supervisor";

  await restartApp();

  expect(listTabLabels()).toEqual(["Team", "Alerts", "Reports", "Settings"]);
});

test("recovers the session when storage is readable on a second attempt", async () => {
  const device = (await startSession()).device.restart();
  device.keyValueStorage.getEntries.mockRejectedValueOnce(new Error("I/O error"));
  await renderApp({ device });
  expect(takeConsoleMessages()).toEqual([expect.stringContaining("I/O error")]);

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  await flushPendingWork();

  expect(screen).toHavePathname("/home");
});
