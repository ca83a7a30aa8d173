import type { Breach } from "@/api/generated";
import { computeDisplayedDurationMs, SECOND_MS, toEpochMs } from "@/lib/dates";

/** An open breach keeps growing from the duration that the server last reported. */
export function computeBreachDurationMs(breach: Breach, nowMs: number): number {
  const { startAt, endAt, durationSeconds } = breach;
  const reportedEndMs = toEpochMs(startAt) + durationSeconds * SECOND_MS;
  return computeDisplayedDurationMs(startAt, endAt ?? Math.max(reportedEndMs, nowMs));
}
