import type { PingInput, TrackingMode } from "@/api/generated";
import type { LocationFix, LocationPermissions } from "@/device/location";
import type { Shift } from "@/features/attendance/duty";
import { canReceiveFixes } from "@/features/location/locationProblem";
import { MINUTE_MS, toEpochMs, toTimestamp } from "@/lib/dates";
import { computeDistanceM } from "@/lib/geometry";

const PING_INTERVAL_MS = 5 * MINUTE_MS;
const PING_DISTANCE_M = 200;

export function selectTrackingMode(permissions: LocationPermissions): TrackingMode {
  if (!canReceiveFixes(permissions)) return "stopped";
  return permissions.background === "granted" ? "background" : "foreground";
}

function isPingDue(fix: LocationFix, lastPing: PingInput | null): boolean {
  if (!lastPing) return true;
  const elapsedMs = fix.timestampMs - toEpochMs(lastPing.at);
  // The absolute value keeps pings coming after the phone's clock has been set back.
  if (Math.abs(elapsedMs) >= PING_INTERVAL_MS) return true;
  return elapsedMs > 0 && computeDistanceM(lastPing, fix) >= PING_DISTANCE_M;
}

/** Returns the pings that `fixes` yield after `lastPing`: one every 5 minutes or 200 m of `shift`. */
export function selectPings(
  fixes: LocationFix[],
  lastPing: PingInput | null,
  { startMs, endMs }: Shift,
): PingInput[] {
  const shiftFixes = fixes
    .filter(({ timestampMs }) => startMs <= timestampMs && timestampMs <= endMs)
    .sort((first, second) => first.timestampMs - second.timestampMs);

  const pings: PingInput[] = [];
  for (const fix of shiftFixes) {
    const { lat, lng, accuracyM, timestampMs, mocked } = fix;
    if (accuracyM !== null && isPingDue(fix, pings.at(-1) ?? lastPing)) {
      pings.push({ at: toTimestamp(timestampMs), lat, lng, accuracyM, locationMocked: mocked });
    }
  }
  return pings;
}
