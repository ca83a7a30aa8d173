import { getPinStatus, NO_SIGNAL_THRESHOLD_MS, type PinStatus } from "@/features/team/memberStatus";
import { computeDisplayedDurationMs, toEpochMs } from "@/lib/dates";
import type { Position } from "@/lib/geometry";

import { getDutyEndMs, isShiftOpen, type PersonDay } from "./personDay";

export interface TrackPoint extends Position {
  timeMs: number;
  inZone: boolean | null;
  inconclusive: boolean;
}

export interface SignalGap {
  start: TrackPoint;
  /** Null if no position has followed. */
  end: TrackPoint | null;
  durationMs: number;
}

export interface Track {
  /** In time order. */
  points: TrackPoint[];
  /** The runs of `points` between gaps. */
  segments: TrackPoint[][];
  gaps: SignalGap[];
}

type TrackRecords = Pick<PersonDay, "shift" | "events" | "pings">;

function listPoints({ events, pings }: TrackRecords): TrackPoint[] {
  return [...events.map((event) => ({ ...event, inconclusive: false })), ...pings]
    .flatMap(({ at, lat, lng, inZone, inconclusive }) =>
      lat === null || lng === null ? [] : { lat, lng, inZone, inconclusive, timeMs: toEpochMs(at) },
    )
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Returns the positions of the shift, split wherever the team map would have said "No signal". */
export function buildTrack(day: TrackRecords, nowMs: number): Track {
  const { shift } = day;
  if (!shift) return { points: [], segments: [], gaps: [] };
  const points = listPoints(day).filter(
    ({ timeMs }) => shift.startMs <= timeMs && timeMs <= shift.endMs,
  );
  const track: Track = { points, segments: [], gaps: [] };

  let segmentStartIndex = 0;
  points.forEach((point, index) => {
    const nextPoint = points[index + 1] ?? null;
    const endMs = nextPoint?.timeMs ?? getDutyEndMs(shift, nowMs);
    const durationMs = computeDisplayedDurationMs(point.timeMs, endMs);
    const isGap = endMs - point.timeMs >= NO_SIGNAL_THRESHOLD_MS;
    if (isGap) track.gaps.push({ start: point, end: nextPoint, durationMs });
    if (isGap || !nextPoint) {
      track.segments.push(points.slice(segmentStartIndex, index + 1));
      segmentStartIndex = index + 1;
    }
  });
  return track;
}

/** Colours the last position of `track` as the team map does. */
export function getLastPointStatus(day: PersonDay, track: Track, nowMs: number): PinStatus {
  const lastPoint = track.points.at(-1);
  if (!lastPoint || !day.shift || !isShiftOpen(day.shift, nowMs)) return "offDuty";
  const breachStartAt = day.breaches.find((breach) => breach.state === "open")?.startAt ?? null;
  return getPinStatus({ ...lastPoint, dutyState: "on_duty", breachStartAt });
}
