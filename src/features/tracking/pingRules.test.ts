import type { LocationFix } from "@/device/location";
import { getLocalTime, toEpochMs } from "@/lib/dates";
import { buildFix, buildPing, buildTimestamp, OUT, TIME_ZONE, TODAY } from "@test/factories";

import { selectPings } from "./pingRules";

const SHIFT = {
  date: TODAY,
  startMs: toEpochMs(buildTimestamp("09:00")),
  endMs: toEpochMs(buildTimestamp("23:59")),
  clockedOut: false,
};
const LATITUDE_BY_METRES_NORTH = { 199: 19.44179, 201: 19.441808, 250: 19.442248 };

function buildFixAt(time: string, overrides: Partial<LocationFix> = {}) {
  return buildFix({ timestampMs: toEpochMs(buildTimestamp(time)), ...overrides });
}

function listPingTimes(fixes: LocationFix[], lastPingTime?: string) {
  const lastPing = lastPingTime ? buildPing({ at: buildTimestamp(lastPingTime) }) : null;
  return selectPings(fixes, lastPing, SHIFT).map((ping) => getLocalTime(ping.at, TIME_ZONE));
}

test("pings every 5 minutes while stationary, and on a move of 250 m", () => {
  const stationaryFixes = Array.from({ length: 16 }, (_, minute) =>
    buildFixAt(`10:${String(minute).padStart(2, "0")}`),
  );
  const movedFix = buildFixAt("10:16", { lat: LATITUDE_BY_METRES_NORTH[250] });

  expect(listPingTimes([...stationaryFixes, movedFix])).toEqual([
    "10:00",
    "10:05",
    "10:10",
    "10:15",
    "10:16",
  ]);
});

test.each([
  [199, []],
  [201, ["10:01"]],
] as const)("a move of %s m yields the pings %j", (distanceM, expected) => {
  const fix = buildFixAt("10:01", { lat: LATITUDE_BY_METRES_NORTH[distanceM] });

  expect(listPingTimes([fix], "10:00")).toEqual(expected);
});

test("evaluates a batch in time order", () => {
  const fixes = [buildFixAt("10:03"), buildFixAt("10:05"), buildFixAt("10:00")];

  expect(listPingTimes(fixes)).toEqual(["10:00", "10:05"]);
});

test("ignores a fix from before the clock-in", () => {
  expect(listPingTimes([buildFixAt("08:59")])).toEqual([]);
});

test("ignores a fix of unknown accuracy", () => {
  expect(listPingTimes([buildFixAt("10:00", { accuracyM: null })])).toEqual([]);
});

test("ignores a fix that is delivered after a newer ping", () => {
  expect(listPingTimes([buildFixAt("09:59", OUT)], "10:00")).toEqual([]);
});

test("keeps pinging after the phone's clock was set back", () => {
  expect(listPingTimes([buildFixAt("10:00")], "11:00")).toEqual(["10:00"]);
});
