import type { AttendanceCorrection, AttendanceEvent, Breach, Visit } from "@/api/generated";
import { type Instant, toEpochMs } from "@/lib/dates";

import { isAutoClosed, type NamedSkip, type PersonDay } from "./personDay";
import type { SignalGap } from "./track";

type EntryContent =
  | { kind: "attendance"; event: AttendanceEvent; corrected: boolean }
  | { kind: "autoClose" }
  | { kind: "correction"; correction: AttendanceCorrection }
  | { kind: "visit"; visit: Visit }
  | { kind: "skip"; skip: NamedSkip }
  | { kind: "breach"; breach: Breach }
  | { kind: "gap"; gap: SignalGap };

export type TimelineEntry = EntryContent & { key: string; timeMs: number };

function buildEntry(id: string | number, instant: Instant, content: EntryContent): TimelineEntry {
  return { ...content, key: `${content.kind}/${id}`, timeMs: toEpochMs(instant) };
}

function isCorrected(event: AttendanceEvent, corrections: AttendanceCorrection[]): boolean {
  const field = event.type === "clock_in" ? "clockInAt" : "clockOutAt";
  return corrections.some((correction) => correction[field] !== null);
}

/** Lists the day newest first. Corrections and skips have only the time the server received them. */
export function buildTimeline(day: PersonDay, gaps: SignalGap[], nowMs: number): TimelineEntry[] {
  const { shift, events, corrections, visits, skips, breaches } = day;
  const entries = [
    ...events.map((event) =>
      buildEntry(event.id, event.at, {
        kind: "attendance",
        event,
        corrected: isCorrected(event, corrections),
      }),
    ),
    ...visits.map((visit) => buildEntry(visit.id, visit.checkInAt, { kind: "visit", visit })),
    ...skips.map((skip) => buildEntry(skip.id, skip.serverAt, { kind: "skip", skip })),
    ...breaches.map((breach) => buildEntry(breach.id, breach.startAt, { kind: "breach", breach })),
    ...gaps.map((gap, index) => buildEntry(index, gap.start.timeMs, { kind: "gap", gap })),
    ...corrections.map((correction) =>
      buildEntry(correction.id, correction.serverAt, { kind: "correction", correction }),
    ),
  ];
  if (shift && isAutoClosed(shift, nowMs)) {
    entries.push(buildEntry(shift.date, shift.endMs, { kind: "autoClose" }));
  }
  return entries.sort((first, second) => first.timeMs - second.timeMs).reverse();
}
