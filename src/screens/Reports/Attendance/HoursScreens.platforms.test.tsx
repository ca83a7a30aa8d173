import { act, screen } from "@testing-library/react-native";

import { flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceEvent,
  buildAttendanceRecord,
  buildTimestamp,
  WORKER,
} from "@test/factories";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const UNSENT_TITLE = "A clock-in or clock-out is not sent yet";

function renderMyHours() {
  const attendanceEvents = [buildAttendanceEvent({ at: buildTimestamp("06:30") })];
  return renderApp({
    user: WORKER,
    path: "/my-hours",
    server: createTestServer({ attendanceEvents }),
  });
}

test("a worker's days do not link to the supervisor's screen", async () => {
  await renderMyHours();

  expect(screen.getByText("since 06:30")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Mon 16 Mar" })).toBeNull();
});

test("a clock-out is reported as unsent until it counts", async () => {
  const { server, session } = await renderMyHours();
  const resumeRequests = server.suspendRequests("POST /attendance");
  await act(() => session.sync.saveRecord(buildAttendanceRecord({ type: "clock_out" })));
  expect(screen.getByText(UNSENT_TITLE)).toBeVisible();

  resumeRequests();
  await flushPendingWork();

  expect(screen.queryByText(UNSENT_TITLE)).toBeNull();
  expect(screen.getByLabelText("Worked: 2 h 30 min")).toBeVisible();
});
