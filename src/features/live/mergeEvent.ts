import type { LiveEvent, TeamMember, TeamMemberPosition } from "@/api/generated";
import { toEpochMs } from "@/lib/dates";

function isOlderPosition({ at }: TeamMemberPosition, member: TeamMember): boolean {
  return at !== null && member.at !== null && toEpochMs(at) < toEpochMs(member.at);
}

/** Every member but the event's keeps its identity, so its pin and row do not render again. */
export function mergeEvent(members: TeamMember[], event: LiveEvent): TeamMember[] {
  if (!("member" in event)) return members;
  const target = members.find((member) => member.userId === event.userId);
  if (!target) return event.type === "ping" ? members : [...members, event.member];
  if (event.type === "ping" && isOlderPosition(event.member, target)) return members;
  return members.map((member) => (member === target ? { ...member, ...event.member } : member));
}
