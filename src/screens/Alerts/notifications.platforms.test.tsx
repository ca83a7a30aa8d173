import { act, screen } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { ADMIN, SUPERVISOR, WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

const NOTIFICATION_DATA = { breachId: "breach", userId: WORKER.id, date: "2026-03-13" };
const PERSON_DAY_URL = `/person/${WORKER.id}?date=2026-03-13`;

function renderWithoutPermission() {
  const device = createFakeDevice();
  device.phone.permissions.push = "undetermined";
  return renderApp({ user: SUPERVISOR, device });
}

test("accepting the explanation shows the system's prompt and registers the phone", async () => {
  const { server } = await renderWithoutPermission();

  await pressButton("Turn on notifications");

  expect(server.state.devices).toMatchObject([{ userId: SUPERVISOR.id }]);
});

test('after "Not now", the explanation stays away across a restart', async () => {
  const { restartApp } = await renderWithoutPermission();

  await pressButton("Not now");
  await restartApp();

  expect(screen.getByText("Your team")).toBeVisible();
  expect(screen.queryByText("Get alerts as they happen")).toBeNull();
});

test('after "Not now", Alerts still offers notifications', async () => {
  const { restartApp } = await renderWithoutPermission();

  await pressButton("Not now");
  await restartApp("/alerts");

  expect(screen.getByRole("button", { name: "Turn on notifications" })).toBeVisible();
});

test("a tapped notification opens that person's day", async () => {
  const { device } = await renderApp({ user: SUPERVISOR });

  act(() => device.tapNotification(NOTIFICATION_DATA));
  await flushPendingWork();

  expect(screen).toHavePathnameWithParams(PERSON_DAY_URL);
});

test.each([
  { user: SUPERVISOR, startPath: "/team" },
  { user: ADMIN, startPath: "/manage" },
])("a tap that starts the app opens the day above $startPath", async ({ user, startPath }) => {
  const device = createFakeDevice();
  device.tapNotification(NOTIFICATION_DATA);

  await renderApp({ user, device });
  await flushPendingWork();
  expect(screen).toHavePathnameWithParams(PERSON_DAY_URL);

  await pressButton("Back");
  expect(screen).toHavePathname(startPath);
});

test("a notification without a person opens nothing", async () => {
  const { device } = await renderApp({ user: SUPERVISOR });

  act(() => device.tapNotification({}));
  await flushPendingWork();

  expect(screen).toHavePathname("/team");
});
