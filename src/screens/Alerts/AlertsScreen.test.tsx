import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/dates";
import { closeBreach } from "@dev/fake-server/tracking";
import { advanceTime, flushPendingWork } from "@test/advanceTime";
import { buildBreach, buildTimestamp, TODAY, WORKER } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderSupervisorApp } from "@test/renderSupervisorApp";

const OPEN_BREACH = buildBreach({ startAt: buildTimestamp("11:46") });

function buildClosedBreach(date: string) {
  const [startAt, endAt] = [buildTimestamp("11:50", date), buildTimestamp("11:58", date)];
  return buildBreach({ state: "closed", date, startAt, endAt });
}

test("open alerts come first, then closed ones by day", async () => {
  const breaches = [buildClosedBreach("2026-03-13"), buildClosedBreach(TODAY), OPEN_BREACH];
  await renderSupervisorApp("/alerts", { breaches });

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

  expect(headings).toEqual(["Alerts", "Outside now", "Earlier today", "Friday, 13 March"]);
});

test("an open alert shows its person, zone, start and a growing duration", async () => {
  await renderSupervisorApp("/alerts", { breaches: [OPEN_BREACH] });

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole("button", { name: /Ana Torres/ })).toHaveTextContent(
    /Centro · since 11:46.*15 min/,
  );
});

test("a closed alert's duration is the difference between its displayed times", async () => {
  const [startAt, endAt] = [`${TODAY}T11:19:50-06:00`, `${TODAY}T11:41:05-06:00`];
  await renderSupervisorApp("/alerts", {
    breaches: [buildBreach({ state: "closed", startAt, endAt })],
  });

  expect(screen.getByRole("button", { name: /Ana Torres/ })).toHaveTextContent(
    /11:19–11:41.*22 min/,
  );
});

test("a breach event updates the list and the count on the tab", async () => {
  const { server } = await renderSupervisorApp("/alerts", { breaches: [OPEN_BREACH] });
  expect(screen.getByLabelText("Alerts, 1 open")).toBeVisible();

  closeBreach(server.state, WORKER, TODAY, buildTimestamp("11:59"));
  await flushPendingWork();

  expect(screen.getByText("Centro · 11:46–11:59")).toBeVisible();
  expect(screen.getByText("No open alerts")).toBeVisible();
  expect(screen.queryByLabelText("Alerts, 1 open")).toBeNull();
});

test("a row opens that person's day on the alert's date", async () => {
  await renderSupervisorApp("/alerts", { breaches: [buildClosedBreach("2026-03-13")] });

  await pressButton(/Ana Torres/);

  expect(screen).toHavePathnameWithParams(`/person/${WORKER.id}?date=2026-03-13`);
});

test("a team without alerts sees the empty state", async () => {
  await renderSupervisorApp("/alerts");

  expect(screen.getByText("No geofence alerts")).toBeVisible();
});
