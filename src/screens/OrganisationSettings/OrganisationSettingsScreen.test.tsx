import { fireEvent, screen } from "@testing-library/react-native";

import { fillFields, selectOption } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

test("saved settings reach the server and the session's profile", async () => {
  const { server, session } = await renderAdminScreen("organisation");
  await fillFields({
    "Organisation name": "Sol Andina",
    "Late tolerance": "0",
    "Average speed": "35",
    "Keep locations for": "730",
  });
  await selectOption("Time zone", /Bogotá, Colombia/);
  await pressButton("Workday starts at: 09:00");
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", "07:30");

  await pressButton("Save settings");

  const expected = {
    name: "Sol Andina",
    timezone: "America/Bogota",
    workdayStart: "07:30",
    lateToleranceMin: 0,
    averageSpeedKmh: 35,
    pingRetentionDays: 730,
  };
  expect(server.state.organisation).toMatchObject(expected);
  expect(session?.profileState.getState().organisation).toMatchObject(expected);
});

test.each(["", "0", "3651", "1.5", "1,000"])("a retention of %j is refused", async (text) => {
  await renderAdminScreen("organisation");
  await fillFields({ "Keep locations for": text });

  await pressButton("Save settings");

  expect(screen.getByText("Enter a whole number from 1 to 3650.")).toBeOnTheScreen();
});

test.each([
  [true, 30],
  [false, 365],
])("a shorter retention follows the answer %s to its warning", async (answer, expectedDays) => {
  const { server, device } = await renderAdminScreen("organisation");
  device.phone.confirmationAnswer = answer;
  await fillFields({ "Keep locations for": "30" });

  await pressButton("Save settings");

  expect(server.state.organisation.pingRetentionDays).toBe(expectedDays);
});

test("the time zone is readable when the list of time zones fails to load", async () => {
  const server = createTestServer();
  server.failRequests("GET /organisation/timezones", 503, { count: 1 });
  await renderAdminScreen("organisation", { server });

  await pressButton("Time zone: Mexico City");
  await pressButton("Retry");

  expect(screen.getByRole("radio", { name: /Mexico City, Mexico/ })).toBeChecked();
});
