import type { TeamMember } from "@/api/generated";
import { foldText, splitWords } from "@/lib/text";

import {
  getPinStatus,
  listStatuses,
  listTrackingProblems,
  STATUS_TONES,
  type StatusContext,
} from "./memberStatus";

export const TEAM_FILTERS = ["inZone", "outside", "noSignal", "notStarted", "offDuty"] as const;
export type TeamFilter = (typeof TEAM_FILTERS)[number];

const FILTER_PREDICATES: Record<TeamFilter, (member: TeamMember, nowMs: number) => boolean> = {
  inZone: (member) => getPinStatus(member) === "inZone" && member.at !== null,
  outside: (member) => getPinStatus(member) === "outside",
  offDuty: (member) => member.dutyState === "off_duty",
  noSignal: (member, nowMs) => listTrackingProblems(member, nowMs).includes("noSignal"),
  notStarted: (member) => member.dutyState === "not_started",
};

const STATUSES_BY_URGENCY = Object.keys(STATUS_TONES);

export function filterMembers(
  members: TeamMember[],
  filter: TeamFilter | null,
  nowMs: number,
): TeamMember[] {
  return filter ? members.filter((member) => FILTER_PREDICATES[filter](member, nowMs)) : members;
}

export function searchMembers(members: TeamMember[], searchText: string): TeamMember[] {
  const words = splitWords(foldText(searchText));
  return members.filter((member) => words.every((word) => foldText(member.name).includes(word)));
}

/** Members of equal urgency keep their order, which the server gives by name. */
export function sortByUrgency(members: TeamMember[], context: StatusContext): TeamMember[] {
  return members
    .map((member) => {
      const ranks = listStatuses(member, context).map((status) =>
        STATUSES_BY_URGENCY.indexOf(status),
      );
      return { member, rank: Math.min(...ranks) };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ member }) => member);
}
