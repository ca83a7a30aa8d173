import { screen } from "@testing-library/react-native";

import { buildAttendanceEvent, WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

async function openDisclosureOnNewPhone() {
  const device = createFakeDevice();
  const { permissions } = device.phone;
  permissions.foregroundLocation = "undetermined";
  permissions.backgroundLocation = "undetermined";
  permissions.push = "undetermined";
  await renderApp({ user: WORKER, device });
  await pressButton("Allow location");
  return device;
}

test("explains background use before any system prompt", async () => {
  const { location } = await openDisclosureOnNewPhone();

  expect(screen.getByText(/even when the app is closed or not in use/)).toBeVisible();
  expect(location.requestForegroundPermission).not.toHaveBeenCalled();
});

test("declining returns to Home without a prompt", async () => {
  const { location } = await openDisclosureOnNewPhone();

  await pressButton("Not now");

  expect(screen).toHavePathname("/home");
  expect(location.requestForegroundPermission).not.toHaveBeenCalled();
});

test("accepting asks for location, then background location, then notifications", async () => {
  const { location, push } = await openDisclosureOnNewPhone();

  await pressButton("Agree and continue");

  const [backgroundCall] = location.requestBackgroundPermission.mock.invocationCallOrder;
  expect(location.requestForegroundPermission.mock.invocationCallOrder[0]).toBeLessThan(
    backgroundCall,
  );
  expect(push.requestPermission.mock.invocationCallOrder[0]).toBeGreaterThan(backgroundCall);
});

test("asks nothing more once location is refused", async () => {
  const { location, phone } = await openDisclosureOnNewPhone();
  phone.promptAnswers.foregroundLocation = "denied";

  await pressButton("Agree and continue");

  expect(location.requestBackgroundPermission).not.toHaveBeenCalled();
});

test("refusing background location and notifications does not block a clock-in", async () => {
  const { phone } = await openDisclosureOnNewPhone();
  phone.promptAnswers.backgroundLocation = "denied";
  phone.promptAnswers.push = "denied";

  await pressButton("Agree and continue");

  expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
});

test("opens the phone's settings when the system will not prompt again", async () => {
  const device = createFakeDevice(createTestServer({ attendanceEvents: [buildAttendanceEvent()] }));
  device.phone.permissions.backgroundLocation = "denied";
  await renderApp({ user: WORKER, device });

  await pressButton("Allow all the time");
  await pressButton("Agree and continue");

  expect(device.system.openSettings).toHaveBeenCalled();
});
