import { act, screen, userEvent } from "@testing-library/react-native";

import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildAttendanceEvent, buildCheckInRecord, SUPERVISOR, WORKER } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

function openSettings(options = {}) {
  return renderApp({ user: WORKER, path: "/settings", ...options });
}

async function choosePreference(rowName, optionName) {
  await pressButton(rowName);
  await userEvent.press(screen.getByRole("radio", { name: optionName }));
  await flushPendingWork();
}

function getConfirmationMessage(device) {
  return device.system.showConfirmation.mock.lastCall[0].message;
}

test("opens the profile's details", async () => {
  await openSettings();

  await pressButton(/Field worker · Centro/);

  expect(screen.getByText("ana@example.com")).toBeVisible();
});

test("shows the app's version", async () => {
  await openSettings();

  expect(screen.getByText("Vereda 1.0.0")).toBeVisible();
});

test("shows a supervisor neither sync nor hours", async () => {
  await openSettings({ user: SUPERVISOR });

  expect(screen.getByText("Supervisor · Distribuidora Sol")).toBeVisible();
  expect(screen.queryByText(/Sync now|My hours/)).toBeNull();
});

test("keeps the chosen language after a restart", async () => {
  const { restartApp } = await openSettings();
  await choosePreference(/Language/, "Español");

  await restartApp("/settings");

  expect(screen.getByText("Cerrar sesión")).toBeVisible();
});

test("applies the chosen appearance", async () => {
  const { device } = await openSettings();

  await choosePreference(/Appearance/, "Dark");

  expect(device.system.setAppearance).toHaveBeenLastCalledWith("dark");
});

describe("sync", () => {
  test("shows the age of the last sync", async () => {
    await openSettings();

    await advanceTime(5 * 60_000);

    expect(screen.getByText("Last sync 5 min ago")).toBeVisible();
  });

  test('"Sync now" confirms its success', async () => {
    await openSettings();

    await pressButton("Sync now");

    expect(screen.getByText("Everything is up to date")).toBeOnTheScreen();
  });

  test('"Sync now" reports a missing connection', async () => {
    const { device } = await openSettings();
    device.setAirplaneMode(true);

    await pressButton("Sync now");

    expect(screen.getByText("Check your signal and try again.")).toBeOnTheScreen();
  });

  test("names a failed record and leads to its reason", async () => {
    const { server, session } = await openSettings();
    server.failRequests("POST /visits", 422);
    await act(() => session.sync.saveRecord(buildCheckInRecord()));
    await flushPendingWork();

    await pressButton(/Check-in was not sent/);

    expect(screen).toHavePathname("/unsent-records");
  });
});

describe("sign out", () => {
  test("returns to the sign-in screen", async () => {
    await openSettings();

    await pressButton("Sign out");

    expect(screen).toHavePathname("/sign-in");
  });

  test("can be cancelled", async () => {
    const { device } = await openSettings();
    device.phone.confirmationAnswer = false;

    await pressButton("Sign out");

    expect(screen).toHavePathname("/settings");
  });

  test("warns of pending records", async () => {
    const { device, session } = await openSettings();
    device.setAirplaneMode(true);
    await act(() => session.sync.saveRecord(buildCheckInRecord()));
    await flushPendingWork();

    await pressButton("Sign out");

    expect(getConfirmationMessage(device)).toContain("1 record has not been sent.");
  });

  test("warns a worker who is on duty", async () => {
    const server = createTestServer({ attendanceEvents: [buildAttendanceEvent()] });
    const { device } = await openSettings({ server });

    await pressButton("Sign out");

    expect(getConfirmationMessage(device)).toContain("does not clock you out");
  });
});
