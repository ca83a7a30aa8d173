import { getLocalTime, MINUTE_MS, toEpochMs } from "@/lib/dates";
import {
  buildAttendanceEvent,
  buildPing,
  buildShift,
  buildTimestamp,
  TIME_ZONE,
} from "@test/factories";

import { buildTrack } from "./track";

function buildTrackAt(time: string, pingTimes: string[], shift = buildShift("09:00")) {
  const pings = pingTimes.map((pingTime) => buildPing({ at: buildTimestamp(pingTime) }));
  const track = buildTrack(
    { shift, events: [buildAttendanceEvent()], pings },
    toEpochMs(buildTimestamp(time)),
  );
  return {
    segmentTimes: track.segments.map((segment) =>
      segment.map(({ timeMs }) => getLocalTime(timeMs, TIME_ZONE)),
    ),
    gapMinutes: track.gaps.map((gap) => gap.durationMs / MINUTE_MS),
  };
}

test("the clock-in and regular pings form one segment", () => {
  expect(buildTrackAt("09:20", ["09:05", "09:19"])).toEqual({
    segmentTimes: [["09:00", "09:05", "09:19"]],
    gapMinutes: [],
  });
});

test("15 minutes without a position split the track", () => {
  expect(buildTrackAt("09:26", ["09:05", "09:20", "09:25"])).toEqual({
    segmentTimes: [
      ["09:00", "09:05"],
      ["09:20", "09:25"],
    ],
    gapMinutes: [15],
  });
});

test("the last gap of an open shift lasts until now", () => {
  expect(buildTrackAt("10:00", ["09:05"]).gapMinutes).toEqual([55]);
});

test("time after the clock-out is no gap", () => {
  expect(buildTrackAt("20:00", ["09:05"], buildShift("09:00", "09:10")).gapMinutes).toEqual([]);
});

test("positions outside the corrected shift are left out", () => {
  const { segmentTimes } = buildTrackAt("20:00", ["09:05", "09:15"], buildShift("09:03", "09:10"));

  expect(segmentTimes).toEqual([["09:05"]]);
});
