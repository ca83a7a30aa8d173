import { act, screen, within } from "@testing-library/react-native";

import type { AttendanceEvent } from "@/api/generated";
import { flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildSchedule,
  buildTimestamp,
  buildUser,
  SUPERVISOR,
  TODAY,
  WORKER,
} from "@test/factories";
import { pressRadio } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { pickDate, pressTab, renderReports } from "@test/renderReports";

const FRIDAY = "2026-03-13";

function buildClockIn(time: string, date: string, overrides: Partial<AttendanceEvent> = {}) {
  return buildAttendanceEvent({ date, at: buildTimestamp(time, date), ...overrides });
}

function buildClockOut(time: string, date: string, overrides: Partial<AttendanceEvent> = {}) {
  return buildClockIn(time, date, { type: "clock_out", ...overrides });
}

/** Wednesday late, Thursday without a clock-out, Friday absent. */
const LAST_WEEK = {
  schedules: [buildSchedule({ validFrom: "2026-03-11" })],
  attendanceEvents: [
    buildClockIn("09:15", "2026-03-11", { late: true }),
    buildClockOut("17:45", "2026-03-11"),
    buildClockIn("09:00", "2026-03-12"),
  ],
};

function getWorkerRow() {
  return within(screen.getByRole("button", { name: "Ana Torres" }));
}

async function renderDay(date: string, data: Parameters<typeof renderReports>[1] = LAST_WEEK) {
  const context = await renderReports("Attendance", data);
  await pickDate(/^Period:/, date);
  return context;
}

async function renderLastWeek(data: Parameters<typeof renderReports>[1] = LAST_WEEK) {
  await renderReports("Attendance", data);
  await pressTab("Weekly");
  await pressButton("Previous period");
}

describe("a daily row", () => {
  test.each(["Wed 11 Mar · 09:15–17:45", "8 h 30 min", "Late", "In zone"])(
    "shows %s",
    async (text) => {
      await renderDay("2026-03-11");

      expect(getWorkerRow().getByText(text)).toBeVisible();
    },
  );

  test("shows every flag of its two events", async () => {
    const attendanceEvents = [
      buildClockIn("09:00", FRIDAY, { inZone: false, clockSkewed: true, locationMocked: true }),
      buildClockOut("17:00", FRIDAY, { inZone: null, syncedLate: true }),
    ];
    await renderDay(FRIDAY, { attendanceEvents });

    for (const flag of [
      "Out of zone",
      "No position",
      "Mock location",
      "Wrong clock",
      "Synced late",
    ]) {
      expect(getWorkerRow().getByText(flag)).toBeVisible();
    }
  });

  test('reads "Open" and counts 0 hours until the clock-out', async () => {
    await renderReports("Attendance", { attendanceEvents: [buildClockIn("08:00", TODAY)] });

    expect(getWorkerRow().getByText("Open")).toBeVisible();
    expect(screen.getByText("1 shift is still open and counts 0 h for now.")).toBeVisible();
  });

  test('reads "auto" and runs to 23:59 when the clock-out was forgotten', async () => {
    await renderDay("2026-03-12");

    expect(getWorkerRow().getByText("auto")).toBeVisible();
    expect(getWorkerRow().getByText("14 h 59 min")).toBeVisible();
  });

  test('reads "Absent" for a scheduled day without a clock-in', async () => {
    await renderDay(FRIDAY);

    expect(getWorkerRow().getByText("Absent")).toBeVisible();
  });

  test("opens the person's day", async () => {
    const { getSearchParams } = await renderDay("2026-03-11");

    await pressButton("Ana Torres");

    expect(screen).toHavePathname(`/person/${WORKER.id}`);
    expect(getSearchParams()).toMatchObject({ date: "2026-03-11" });
  });
});

describe("a week", () => {
  test("sums each person's hours and days", async () => {
    await renderLastWeek();

    for (const text of [
      "23 h 29 min",
      "2 days present",
      "1 late",
      "1 absent",
      "1 auto · 14 h 59 min",
    ]) {
      expect(getWorkerRow().getByText(text)).toBeVisible();
    }
  });

  test('states how many of its hours are "auto"', async () => {
    await renderLastWeek();

    expect(screen.getByText("Includes 14 h 59 min from 1 auto-closed shift.")).toBeVisible();
  });

  test("adds up seconds before rounding", async () => {
    const attendanceEvents = ["2026-03-12", FRIDAY].flatMap((date) => [
      buildClockIn("09:00", date),
      buildClockOut("17:00", date, { at: `${date}T23:00:30.000Z` }),
    ]);
    await renderLastWeek({ attendanceEvents });

    expect(screen.getByLabelText("Worked: 16 h 1 min")).toBeVisible();
  });

  test("opens a person's days from their row", async () => {
    await renderLastWeek();

    await pressButton("Ana Torres");

    const dates = screen.getAllByText(/^\w{3} \d+ Mar$/).map((text) => text.props.children);
    expect(dates).toEqual(["Wed 11 Mar", "Thu 12 Mar", "Fri 13 Mar"]);
  });

  test("has bars that are wide enough to press", async () => {
    await renderLastWeek();

    expect(screen.getByLabelText(/^Wednesday, 11 March/)).toHaveStyle({ minWidth: 44 });
  });

  test("opens a day from its bar", async () => {
    await renderLastWeek();

    await pressButton("Wednesday, 11 March: 8 h 30 min");

    expect(screen.getByRole("tab", { name: "Daily" })).toBeSelected();
    expect(screen.getByLabelText("Worked: 8 h 30 min")).toBeVisible();
  });
});

test("a month has one bar per day, up to the end of the current week", async () => {
  await renderReports("Attendance", LAST_WEEK);

  await pressTab("Monthly");

  expect(screen.getAllByLabelText(/^\w+, \d+ March: /)).toHaveLength(22);
});

test("a period of another year names that year", async () => {
  await renderDay("2025-12-31");

  expect(screen.getByRole("button", { name: "Period: Wed 31 Dec 2025" })).toBeVisible();
});

test("the period after the current one cannot be opened", async () => {
  await renderReports("Attendance");

  expect(screen.getByRole("button", { name: "Next period" })).toBeDisabled();
});

test("the person filter also offers deactivated people", async () => {
  const formerWorker = buildUser({ name: "Luis Ortega", active: false });
  const userId = formerWorker.id;
  await renderLastWeek({
    users: [SUPERVISOR, WORKER, formerWorker],
    attendanceEvents: [
      ...LAST_WEEK.attendanceEvents,
      buildClockIn("09:00", FRIDAY, { userId }),
      buildClockOut("13:00", FRIDAY, { userId }),
    ],
  });

  await pressButton("Person: Everyone");
  await pressRadio(/Luis Ortega/);

  expect(screen.getByRole("button", { name: "Person: Luis Ortega" })).toBeVisible();
  expect(screen.getByLabelText("Worked: 4 h")).toBeVisible();
});

test("the person filter marks deactivated people", async () => {
  const formerWorker = buildUser({ name: "Luis Ortega", active: false });
  await renderReports("Attendance", { users: [SUPERVISOR, formerWorker] });

  await pressButton("Person: Everyone");

  expect(screen.getByText("Luis Ortega (deactivated)")).toBeVisible();
});

test("returning to the report shows a clock-out that arrived in the meantime", async () => {
  const { server } = await renderDay("2026-03-12");
  await pressButton("Export");
  server.state.attendanceEvents.push(buildClockOut("17:00", "2026-03-12"));

  await pressButton("Back");

  expect(screen.getByLabelText("Worked: 8 h")).toBeVisible();
});

test("no figures of the previous day are shown while another day loads", async () => {
  const { server } = await renderDay("2026-03-12");
  server.suspendRequests("GET /reports/attendance");

  await pressButton("Previous period");

  expect(screen.getByLabelText("Worked: –")).toBeVisible();
});

test("the flags are explained", async () => {
  await renderDay("2026-03-12");

  await pressButton("What the flags mean");

  expect(screen.getByText(/^No clock-out, so hours run to 23:59/)).toBeVisible();
});

test('a period without records reads "No data for this period"', async () => {
  await renderReports("Attendance");

  expect(screen.getByText("No data for this period")).toBeVisible();
});

test("Retry loads a report that failed", async () => {
  const { server } = await renderReports("Attendance", LAST_WEEK);
  const restoreRequests = server.failRequests("GET /reports/attendance", 503);
  await pickDate(/^Period:/, "2026-03-11");
  restoreRequests();

  await pressButton("Retry");

  expect(screen.getByLabelText("Worked: 8 h 30 min")).toBeVisible();
});

test("figures that cannot be refreshed stay on screen with their age", async () => {
  const { server, device } = await renderDay("2026-03-11");
  server.failRequests("GET /reports/attendance", 503);

  act(() => device.setForeground(false));
  act(() => device.setForeground(true));
  await flushPendingWork();

  expect(screen.getByText("Last updated just now.")).toBeVisible();
  expect(screen.getByLabelText("Worked: 8 h 30 min")).toBeVisible();
});
