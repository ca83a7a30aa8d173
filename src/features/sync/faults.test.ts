import fc from "fast-check";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/lib/dates";
import { advanceTime } from "@test/advanceTime";
import {
  buildAttendanceRecord,
  buildCaptureRecord,
  buildCheckInRecord,
  buildCheckOutRecord,
  buildField,
  buildPingRecord,
  buildTimestamp,
  FORM,
} from "@test/factories";
import { restartSession } from "@test/startSession";
import { countUnsentRecords, startSyncSession } from "@test/syncSession";

const VISIT_COUNT = 3;
const STEP_COUNT = 2 + 4 * VISIT_COUNT;
const REQUIRED_PHOTO_FORM = {
  ...FORM,
  required: true,
  fields: [buildField({ key: "shelf", type: "photo" })],
};
const ONCE = { count: 1 };

const FAULTS = {
  timeout: ({ server }) => server.delayRequests("POST /*", 3 * MINUTE_MS, ONCE),
  slowReply: ({ server }) => server.delayRequests("*", 5 * SECOND_MS, { count: 3 }),
  lostReply: ({ server }) => server.dropReplies("POST /*", ONCE),
  expiredToken: ({ server }) => server.expireAccessTokens(),
  rateLimit: ({ server }) => server.failRequests("POST /*", 429, ONCE),
  outage: ({ server }) => server.failRequests("*", 503, { count: 3 }),
  airplaneMode: ({ device }) => device.setAirplaneMode(true),
  reconnection: ({ device }) => device.setAirplaneMode(false),
  restart: async (context) => Object.assign(context, await restartSession(context.device)),
};

const stepArbitrary = fc.record({
  faultNames: fc.subarray(Object.keys(FAULTS), { maxLength: 3 }),
  pauseMs: fc.constantFrom(0, SECOND_MS, 20 * SECOND_MS, 3 * MINUTE_MS),
});

/** Yields each record of a day with its photos, taking them with the current session. */
async function* generateDay(context) {
  yield [buildAttendanceRecord()];
  for (let index = 1; index <= VISIT_COUNT; index += 1) {
    const checkIn = buildCheckInRecord();
    yield [buildPingRecord(index)];
    yield [checkIn];
    const photoUrls = [
      await context.session.storage.photos.storePhoto(context.device.createImage()),
    ];
    yield [buildCaptureRecord(checkIn, { values: { shelf: photoUrls } }), { photoUrls }];
    yield [buildCheckOutRecord(checkIn)];
  }
  yield [buildAttendanceRecord({ type: "clock_out", at: buildTimestamp("18:00") })];
}

async function runDay(steps) {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(buildTimestamp("18:00")));
  const context = await startSyncSession({ forms: [REQUIRED_PHOTO_FORM] });
  const day = generateDay(context);
  for (const { faultNames, pauseMs } of steps) {
    for (const faultName of faultNames) await FAULTS[faultName](context);
    await context.session.sync.saveRecord(...(await day.next()).value);
    await advanceTime(pauseMs);
  }
  context.server.clearRules();
  context.device.setAirplaneMode(false);
  await advanceTime(HOUR_MS);
  return context;
}

test("under random faults, every record arrives exactly once, after those it depends on", async () => {
  const dayArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
  const property = fc.asyncProperty(dayArbitrary, async (steps) => {
    const { session, server } = await runDay(steps);

    // The server refuses or discards a record that arrives before one that it depends on.
    const { attendanceEvents, visits, captures, media, pings } = server.state;
    expect(attendanceEvents.map((event) => event.type)).toEqual(["clock_in", "clock_out"]);
    expect(visits.map((visit) => visit.status)).toEqual(Array(VISIT_COUNT).fill("completed"));
    expect(captures.map((capture) => capture.visitId)).toEqual(visits.map((visit) => visit.id));
    expect(media.map((image) => image.url)).toEqual(
      captures.flatMap((capture) => capture.photoUrls),
    );
    expect(pings).toHaveLength(VISIT_COUNT);
    expect(countUnsentRecords(session)).toBe(0);
  });

  await fc.assert(property, { seed: 20260316, numRuns: 50 });
});
