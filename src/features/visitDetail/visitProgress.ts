import type { Visit, VisitStatus } from "@/api/generated";
import { type CalendarDate, computeDisplayedDurationMs } from "@/lib/dates";
import type { Tone } from "@/theme/colors";

export interface VisitProgress {
  /** `unfinished`: the day ended without a check-out. */
  status: VisitStatus | "unfinished";
  endAt: string | null;
  /** Null for an unfinished visit. */
  durationMs: number | null;
}

export const VISIT_TONES: Record<VisitProgress["status"], Tone> = {
  in_progress: "accent",
  completed: "success",
  cancelled: "warning",
  unfinished: "warning",
};

export function getVisitProgress(visit: Visit, today: CalendarDate, nowMs: number): VisitProgress {
  const endAt = visit.checkOutAt ?? visit.cancelledAt;
  if (endAt === null && visit.date < today)
    return { status: "unfinished", endAt, durationMs: null };
  // The end precedes the check-in if the phone's clock was set back during the visit.
  const durationMs = Math.max(0, computeDisplayedDurationMs(visit.checkInAt, endAt ?? nowMs));
  return { status: visit.status, endAt, durationMs };
}
