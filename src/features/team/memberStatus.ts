import type { TeamMember } from "@/api/generated";
import { MINUTE_MS, toEpochMs } from "@/lib/dates";
import type { Tone } from "@/theme/colors";

export const NO_SIGNAL_THRESHOLD_MS = 15 * MINUTE_MS;

/** In order of urgency. `overdue` has stops today, and would be late even by clocking in now. */
export const STATUS_TONES = {
  outside: "danger",
  mocked: "danger",
  trackingStopped: "warning",
  noSignal: "warning",
  overdue: "warning",
  limitedTracking: "warning",
  inZone: "success",
  notStarted: "neutral",
  offDuty: "neutral",
} as const satisfies Record<string, Tone>;

export type MemberStatus = keyof typeof STATUS_TONES;

/** The three colours of a pin, from the bottom layer of the map to the top. */
export const PIN_STATUSES = ["offDuty", "inZone", "outside"] as const;
export type PinStatus = (typeof PIN_STATUSES)[number];

export interface StatusContext {
  nowMs: number;
  /** Whether a clock-in at `nowMs` would be late. */
  pastStartTime: boolean;
}

export function getPinStatus(
  member: Pick<TeamMember, "dutyState" | "inZone" | "inconclusive" | "breachStartAt">,
): PinStatus {
  if (member.dutyState !== "on_duty") return "offDuty";
  const seenOutside = member.inZone === false && !member.inconclusive;
  return seenOutside || member.breachStartAt !== null ? "outside" : "inZone";
}

/** Returns the reasons to doubt an on-duty member's position, most urgent first. */
export function listTrackingProblems(member: TeamMember, nowMs: number): MemberStatus[] {
  if (member.dutyState !== "on_duty") return [];
  const problems: MemberStatus[] = [];
  if (member.locationMocked) problems.push("mocked");
  if (member.trackingMode === "stopped") problems.push("trackingStopped");
  if (member.at === null || nowMs - toEpochMs(member.at) >= NO_SIGNAL_THRESHOLD_MS) {
    problems.push("noSignal");
  }
  if (member.trackingMode === "foreground") problems.push("limitedTracking");
  return problems;
}

/** Returns at least one status, most urgent first. */
export function listStatuses(member: TeamMember, context: StatusContext): MemberStatus[] {
  if (member.dutyState === "not_started") {
    return [context.pastStartTime && member.totalCount > 0 ? "overdue" : "notStarted"];
  }
  const pinStatus = getPinStatus(member);
  const problems = listTrackingProblems(member, context.nowMs);
  return pinStatus === "inZone" && problems.length > 0 ? problems : [pinStatus, ...problems];
}
