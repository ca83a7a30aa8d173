import { act, screen } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import { ADMIN, SUPERVISOR, WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

async function openSettings(user, permissions = {}, device = createFakeDevice()) {
  Object.assign(device.phone.permissions, permissions);
  await renderApp({ user, device, path: "/settings" });
  return device;
}

test.each([
  { user: WORKER, expectedNames: ["Location", "Background location", "Camera"] },
  { user: SUPERVISOR, expectedNames: ["Notifications"] },
  { user: ADMIN, expectedNames: ["Notifications", "Location", "Camera"] },
])("lists $expectedNames for the role $user.role", async ({ user, expectedNames }) => {
  await openSettings(user);

  const titles = screen.getAllByText(/^(Location|Background location|Camera|Notifications)$/);
  expect(titles.map((title) => title.props.children)).toEqual(expectedNames);
});

test.each([
  ["foregroundLocation", /^Location/],
  ["backgroundLocation", /^Background location/],
])("shows a worker the disclosure before the %s prompt", async (permission, rowName) => {
  await openSettings(WORKER, { [permission]: "undetermined" });

  await pressButton(rowName);

  expect(screen).toHavePathname("/location-disclosure");
});

test.each([
  ["foregroundLocation", /^Location/],
  ["camera", /^Camera/],
  ["push", /^Notifications/],
])("prompts an admin for the %s permission", async (permission, rowName) => {
  await openSettings(ADMIN, { [permission]: "undetermined" });

  await pressButton(rowName);

  expect(screen.getAllByText("Allowed")).toHaveLength(3);
});

test.each([
  ["foregroundLocation", /^Location/],
  ["camera", /^Camera/],
])("opens the phone's settings for a denied %s permission", async (permission, rowName) => {
  const device = await openSettings(WORKER, { [permission]: "denied" });

  await pressButton(rowName);

  expect(device.system.openSettings).toHaveBeenCalled();
});

test("opens the location switch when location is off", async () => {
  const device = createFakeDevice();
  device.phone.locationServicesEnabled = false;
  await openSettings(WORKER, {}, device);

  await pressButton(/Switched off on this phone/);

  expect(device.system.openLocationSettings).toHaveBeenCalled();
});

test("explains an approximate location", async () => {
  const device = createFakeDevice();
  device.phone.preciseLocation = false;

  await openSettings(WORKER, {}, device);

  expect(screen.getByText("Precise location is off")).toBeVisible();
});

test("shows a permission that was granted in the phone's settings", async () => {
  const device = await openSettings(WORKER, { camera: "denied" });
  act(() => device.setForeground(false));
  device.phone.permissions.camera = "granted";

  act(() => device.setForeground(true));
  await flushPendingWork();

  expect(screen.getAllByText("Allowed")).toHaveLength(3);
});
