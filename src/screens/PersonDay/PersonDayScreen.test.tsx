import { fireEvent, screen } from "@testing-library/react-native";

import type { FakeServerData } from "@dev/fake-server/state";
import { flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildBreach,
  buildMedia,
  buildPing,
  buildPingEvent,
  buildSchedule,
  buildStore,
  buildTimestamp,
  buildVisit,
  ORGANISATION,
  STORE,
  SUPERVISOR,
  TODAY,
  WORKER,
} from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderSupervisorApp } from "@test/renderSupervisorApp";

const FRIDAY = "2026-03-13";
const FRIDAY_CLOCK_IN = buildAttendanceEvent({ date: FRIDAY, at: buildTimestamp("09:00", FRIDAY) });
const VISIT = buildVisit({
  status: "completed",
  checkInAt: buildTimestamp("09:34"),
  checkOutAt: buildTimestamp("10:15"),
});
const OTHER_STORE = buildStore({ name: "Farmasol Puebla" });
const ROUTE_DATA = {
  stores: [STORE, OTHER_STORE],
  schedules: [buildSchedule({ storeIds: [STORE.id, OTHER_STORE.id] })],
};

function renderDay(data: Partial<FakeServerData> = {}, date = TODAY) {
  const attendanceEvents = [buildAttendanceEvent(), FRIDAY_CLOCK_IN];
  return renderSupervisorApp(`/person/${WORKER.id}?date=${date}`, { attendanceEvents, ...data });
}

test("the figures give time on duty, time in stores and progress", async () => {
  await renderDay({ ...ROUTE_DATA, visits: [VISIT] });

  expect(screen.getByLabelText("On duty: 3 h")).toBeVisible();
  expect(screen.getByLabelText("In stores: 41 min")).toBeVisible();
  expect(screen.getByLabelText("Visited: 1 of 2")).toBeVisible();
});

test("the time in stores is the sum of the displayed visits", async () => {
  const visits = ["09", "10"].map((hour) =>
    buildVisit({
      status: "completed",
      checkInAt: `${TODAY}T${hour}:10:00-06:00`,
      checkOutAt: `${TODAY}T${hour}:30:40-06:00`,
    }),
  );
  await renderDay({ visits });

  expect(screen.getAllByText(/20 min/)).toHaveLength(2);
  expect(screen.getByLabelText("In stores: 40 min")).toBeVisible();
});

test("the timeline lists the day newest first", async () => {
  await renderDay({
    visits: [VISIT],
    breaches: [buildBreach({ startAt: buildTimestamp("11:28") })],
  });

  const titles = screen.getAllByText(/^(Left Centro|Mercado Alameda|Clocked in)$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    "Left Centro",
    "Mercado Alameda",
    "Clocked in",
  ]);
});

test("a visit opens its detail", async () => {
  await renderDay({ visits: [VISIT] });

  await pressButton(/Mercado Alameda/);

  expect(screen).toHavePathname(`/visit/${VISIT.id}`);
});

test("an attendance event shows its flags", async () => {
  await renderDay({ attendanceEvents: [buildAttendanceEvent({ late: true, clockSkewed: true })] });

  expect(screen.getByText("Late")).toBeVisible();
  expect(screen.getByText("Wrong clock")).toBeVisible();
});

test("a selfie opens full screen", async () => {
  const selfie = buildMedia();
  await renderDay({
    media: [selfie],
    attendanceEvents: [buildAttendanceEvent({ selfieUrl: selfie.url })],
  });

  await pressButton("Selfie");

  expect(screen.getByLabelText("Photo 1 of 1")).toBeOnTheScreen();
});

test("a store that could not be visited shows its reason, even off the route", async () => {
  const skip = {
    id: "skip",
    userId: WORKER.id,
    date: TODAY,
    storeId: STORE.id,
    reason: "Closed",
    serverAt: buildTimestamp("10:00"),
  };
  await renderDay({ skips: [skip] });

  expect(screen.getByText("Mercado Alameda")).toBeVisible();
  expect(screen.getByText("“Closed”")).toBeVisible();
});

test("stops without an outcome are listed as pending", async () => {
  await renderDay({ ...ROUTE_DATA, visits: [VISIT] });

  expect(screen.getByRole("button", { name: /1 stop pending/ })).toHaveTextContent(
    /Next: Farmasol Puebla/,
  );
});

test("a gap in the signal is dashed on the map and listed in the timeline", async () => {
  await renderDay({
    pings: ["09:05", "11:50", "11:55"].map((time) => buildPing({ at: buildTimestamp(time) })),
  });

  const lines = screen.getAllByTestId("map-polyline");
  expect(lines.map((line) => Boolean(line.props.dashed))).toEqual([false, false, true]);
  expect(screen.getByText("No position for 2 h 45 min")).toBeVisible();
});

test("a day whose pings have expired reports no gap", async () => {
  await renderDay({ organisation: { ...ORGANISATION, pingRetentionDays: 2 } }, FRIDAY);

  expect(screen.getByText("Clocked in")).toBeVisible();
  expect(screen.queryByText("No signal")).toBeNull();
});

test("the date picker opens another day, whose missing clock-out is marked", async () => {
  await renderDay();

  await pressButton("Date: Today");
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", FRIDAY);
  await flushPendingWork();

  expect(screen.getByLabelText("On duty (auto): 14 h 59 min")).toBeVisible();
  expect(screen.getByText("Did not clock out")).toBeVisible();
});

test("a day of another year names that year", async () => {
  await renderDay({}, "2025-03-13");

  expect(screen.getByRole("button", { name: "Date: 13 Mar 2025" })).toBeVisible();
});

test("a scheduled day that ended without a clock-in reads as an absence", async () => {
  await renderDay(ROUTE_DATA, "2026-03-12");

  expect(screen.getByText("Absent")).toBeVisible();
});

test("a malformed date shows today", async () => {
  await renderDay({}, "2026-13-45");

  expect(screen.getByRole("button", { name: "Date: Today" })).toBeVisible();
});

test("an event of this person refreshes the open day", async () => {
  const { server } = await renderDay();

  server.state.pings.push(buildPing({ at: buildTimestamp("11:59") }));
  server.publishEvent(buildPingEvent());
  await flushPendingWork();

  expect(screen.getByLabelText("Last position, 11:59")).toBeVisible();
});

test("a day without records can still be corrected", async () => {
  await renderDay({}, "2026-03-12");
  expect(screen.getByText("Nothing recorded")).toBeVisible();

  await pressButton("Correct hours");

  expect(screen).toHavePathnameWithParams(`/person/${WORKER.id}/correction?date=2026-03-12`);
});

test("supervisors are not offered a correction of their own hours", async () => {
  await renderSupervisorApp(`/person/${SUPERVISOR.id}`);

  expect(screen.getByText("Nothing recorded")).toBeVisible();
  expect(screen.queryByText("Correct hours")).toBeNull();
});

test("a supervisor's own missing clock-out does not lead to a correction", async () => {
  await renderSupervisorApp(`/person/${SUPERVISOR.id}?date=${FRIDAY}`, {
    attendanceEvents: [{ ...FRIDAY_CLOCK_IN, userId: SUPERVISOR.id }],
  });

  expect(screen.getByText("Did not clock out")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Did not clock out/ })).toBeNull();
});

test("a missing clock-out leads straight to its correction", async () => {
  await renderDay({}, FRIDAY);

  await pressButton(/Did not clock out/);

  expect(screen).toHavePathnameWithParams(`/person/${WORKER.id}/correction?date=2026-03-13`);
});
