import { fireEvent, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/dates";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildAttendanceEvent, buildTimestamp, WORKER } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderSupervisorApp } from "@test/renderSupervisorApp";

const CORRECTION_ROUTE = "POST /attendance/corrections";
const CLOCK_OUT = buildAttendanceEvent({ type: "clock_out", at: buildTimestamp("11:00") });

async function openCorrectionScreen() {
  const context = await renderSupervisorApp(`/person/${WORKER.id}`, {
    attendanceEvents: [buildAttendanceEvent()],
  });
  await pressButton("Correct hours");
  return context;
}

async function pickTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", time);
  await flushPendingWork();
}

async function saveWithReason(reason: string) {
  fireEvent.changeText(screen.getByLabelText("Reason"), reason);
  await flushPendingWork();
  await pressButton("Save correction");
}

test("a saved correction shows its author and reason beside the original", async () => {
  await openCorrectionScreen();

  await pickTime("Clock-in", "08:30");
  await saveWithReason("Flat battery");

  expect(screen.getByLabelText("On duty: 3 h 30 min")).toBeVisible();
  expect(screen.getByText("Corrected by Sofía Ramos")).toBeVisible();
  expect(screen.getByText("“Flat battery”")).toBeVisible();
  expect(screen.getByText("Clocked in")).toBeVisible();
  expect(screen.getByText("Corrected")).toBeVisible();
});

test("the resulting hours are shown before saving", async () => {
  await openCorrectionScreen();

  await pickTime("Clock-out", "11:15");

  expect(screen.getByLabelText("After correction: 2 h 15 min")).toBeVisible();
});

test("a blank reason is refused", async () => {
  const { server } = await openCorrectionScreen();

  await pickTime("Clock-in", "08:30");
  await saveWithReason("   ");

  expect(screen.getByText("Say why the hours change.")).toBeVisible();
  expect(server.getRequests(CORRECTION_ROUTE)).toEqual([]);
});

test("changing the clock-in clears the order error under the clock-out", async () => {
  await openCorrectionScreen();
  await pickTime("Clock-out", "08:30");
  await saveWithReason("Early shift");
  expect(screen.getByText("The clock-out cannot be before the clock-in.")).toBeVisible();

  await pickTime("Clock-in", "06:00");

  expect(screen.queryByText("The clock-out cannot be before the clock-in.")).toBeNull();
});

test("a retry after a lost reply stores one correction", async () => {
  const { server } = await openCorrectionScreen();
  server.dropReplies(CORRECTION_ROUTE, { count: 1 });
  await pickTime("Clock-in", "08:30");
  await saveWithReason("Flat battery");
  expect(screen.getByText("No connection")).toBeVisible();

  await pressButton("Save correction");

  expect(server.state.corrections).toHaveLength(1);
  expect(screen).toHavePathname(`/person/${WORKER.id}`);
});

test("an edit after a lost reply is saved under a new id", async () => {
  const { server } = await openCorrectionScreen();
  server.dropReplies(CORRECTION_ROUTE, { count: 1 });
  await pickTime("Clock-in", "08:30");
  await saveWithReason("Flat battery");

  await pickTime("Clock-in", "08:45");
  await pressButton("Save correction");

  expect(screen.getByLabelText("On duty: 3 h 15 min")).toBeVisible();
});

test("going back with unsaved changes asks first", async () => {
  const { device } = await openCorrectionScreen();
  device.phone.confirmationAnswer = false;
  await pickTime("Clock-in", "08:30");

  await pressButton("Back");

  expect(screen.getByText("Replaces 09:00")).toBeVisible();
});

test("a clock-out that arrives while the form is open is left as it is", async () => {
  const { server } = await openCorrectionScreen();
  server.state.attendanceEvents.push(CLOCK_OUT);
  await advanceTime(3 * MINUTE_MS);

  await pickTime("Clock-in", "08:30");
  await saveWithReason("Flat battery");

  expect(screen.getByLabelText("On duty: 2 h 30 min")).toBeVisible();
});

test("a reopened form starts from the server's current times", async () => {
  const { server } = await openCorrectionScreen();
  await pressButton("Back");
  server.state.attendanceEvents.push(CLOCK_OUT);

  await pressButton("Correct hours");

  expect(screen.getByRole("button", { name: "Clock-out: 11:00" })).toBeVisible();
});
