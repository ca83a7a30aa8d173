import { act, screen } from "@testing-library/react-native";

import { advanceTime, flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceRecord,
  buildCaptureRecord,
  buildCheckInRecord,
  buildCheckOutRecord,
  buildTimestamp,
  FORM,
  WORKER,
} from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

const PATH = "/unsent-records";

function openUnsentRecords() {
  return renderApp({ user: WORKER, path: PATH, server: createTestServer({ forms: [FORM] }) });
}

async function saveRecord(session, record, options = {}) {
  await act(() => session.sync.saveRecord(record, options));
  await flushPendingWork();
}

async function openWithPendingCheckIn() {
  const context = await openUnsentRecords();
  context.device.setAirplaneMode(true);
  await saveRecord(context.session, buildCheckInRecord());
  return context;
}

async function openWithFailedCheckIn(code) {
  const context = await openUnsentRecords();
  const checkIn = buildCheckInRecord();
  context.server.failRequests("POST /visits", 409, { code });
  await saveRecord(context.session, checkIn);
  return { ...context, checkIn };
}

describe("a pending record", () => {
  test("is named with its time and store", async () => {
    await openWithPendingCheckIn();

    expect(screen.getByText("Check-in")).toBeVisible();
    expect(screen.getByText("09:00 · Mercado Alameda")).toBeVisible();
  });

  test("shows its date on a later day", async () => {
    const { restartApp } = await openWithPendingCheckIn();
    jest.setSystemTime(new Date(buildTimestamp("08:00", "2026-03-17")));

    await restartApp(PATH);

    expect(screen.getByText("Mon 16 Mar, 09:00 · Mercado Alameda")).toBeVisible();
  });

  test("names its store when its visit is no longer on the phone", async () => {
    const { session, device } = await openUnsentRecords();
    device.setAirplaneMode(true);

    await saveRecord(session, buildCheckOutRecord(buildCheckInRecord()), { subject: "Bodega Sur" });

    expect(screen.getByText("09:00 · Bodega Sur")).toBeVisible();
  });

  test("counts down to the next try", async () => {
    await openWithPendingCheckIn();

    await advanceTime(10_000);

    expect(screen.getByText("Next try in 20 s")).toBeVisible();
  });

  test('is sent by "Sync now" during a backoff', async () => {
    const { server, session } = await openUnsentRecords();
    server.failRequests("POST /visits", 503, { count: 1 });
    await saveRecord(session, buildCheckInRecord());

    await pressButton("Sync now");

    expect(server.state.visits).toHaveLength(1);
    expect(screen.getByText("Everything has been sent")).toBeVisible();
  });
});

describe("a failed record", () => {
  test("shows the reason", async () => {
    await openWithFailedCheckIn("far_reason_required");

    expect(screen.getByText("A check-in far from the store needs a reason.")).toBeVisible();
  });

  test("is sent by Retry", async () => {
    const { server } = await openWithFailedCheckIn("forbidden");
    server.clearRules();

    await pressButton("Retry");

    expect(server.state.visits).toHaveLength(1);
  });

  test("says when Retry is refused again", async () => {
    await openWithFailedCheckIn("forbidden");

    await pressButton("Retry");

    expect(screen.getByText("Still not accepted")).toBeOnTheScreen();
  });

  test("explains why a later record of its visit waits", async () => {
    const { session, checkIn } = await openWithFailedCheckIn("forbidden");

    await saveRecord(session, buildCaptureRecord(checkIn), { subject: "Shelf check" });

    expect(screen.getByText("Shelf check")).toBeVisible();
    expect(screen.getByText("Waits for a failed record of this visit")).toBeVisible();
  });

  test("cannot be dismissed while a retry may succeed", async () => {
    await openWithFailedCheckIn("forbidden");

    expect(screen.queryByRole("button", { name: "Dismiss" })).toBeNull();
  });

  test.each(["already_clocked_in", "visit_closed", "id_conflict"])(
    "can be dismissed after %s",
    async (code) => {
      await openWithFailedCheckIn(code);

      await pressButton("Dismiss");

      expect(screen.getByText("Everything has been sent")).toBeVisible();
    },
  );

  test("stays when its dismissal is not confirmed", async () => {
    const { device } = await openWithFailedCheckIn("id_conflict");
    device.phone.confirmationAnswer = false;

    await pressButton("Dismiss");

    expect(screen.getByText("1 failed")).toBeVisible();
  });
});

test("dismissing an unreadable photo keeps its record", async () => {
  const { server, session, device } = await openUnsentRecords();
  const selfieUrl = await session.storage.photos.storePhoto(device.createImage());
  server.failRequests("POST /media", 422, { code: "invalid_image" });
  await saveRecord(session, buildAttendanceRecord({ selfieUrl }), { photoUrls: [selfieUrl] });

  await pressButton("Dismiss");

  expect(session.storage.queue.entries.slice(0, 2)).toMatchObject([
    { record: { kind: "photo" }, syncState: "dismissed" },
    { record: { kind: "attendance" }, syncState: "synced" },
  ]);
});
