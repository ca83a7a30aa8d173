import type { Breach } from "@/api/generated";
import { SECOND_MS, toEpochMs } from "@/lib/dates";

/** An open breach keeps growing from the duration that the server last reported. */
export function computeBreachDurationMs(breach: Breach, nowMs: number): number {
  const reportedMs = breach.durationSeconds * SECOND_MS;
  if (breach.state === "closed") return reportedMs;
  return Math.max(reportedMs, nowMs - toEpochMs(breach.startAt));
}
