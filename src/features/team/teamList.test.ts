import type { TeamMember } from "@/api/generated";
import { toEpochMs } from "@/lib/dates";
import { buildTeamMember, buildTimestamp, NOW } from "@test/factories";

import { filterMembers, searchMembers, sortByUrgency } from "./teamList";

const NOW_MS = toEpochMs(NOW);
const MEMBERS = [
  buildTeamMember({ name: "Ana", dutyState: "off_duty" }),
  buildTeamMember({ name: "Beto" }),
  buildTeamMember({ name: "Carla", at: buildTimestamp("08:00") }),
  buildTeamMember({ name: "Dora" }),
  buildTeamMember({ name: "Elías Núñez", inZone: false }),
  buildTeamMember({ name: "Fede", dutyState: "not_started", totalCount: 4, at: null }),
];

function listNames(members: TeamMember[]) {
  return members.map((member) => member.name);
}

test("problems come first, and equal members keep their order", () => {
  const members = sortByUrgency(MEMBERS, { nowMs: NOW_MS, pastStartTime: true });

  expect(listNames(members)).toEqual(["Elías Núñez", "Carla", "Fede", "Beto", "Dora", "Ana"]);
});

test.each([
  ["inZone", ["Beto", "Carla", "Dora"]],
  ["outside", ["Elías Núñez"]],
  ["offDuty", ["Ana"]],
  ["noSignal", ["Carla"]],
  ["notStarted", ["Fede"]],
] as const)("the %s filter selects %j", (filter, expectedNames) => {
  expect(listNames(filterMembers(MEMBERS, filter, NOW_MS))).toEqual(expectedNames);
});

test("search ignores accents, letter case and word order", () => {
  expect(listNames(searchMembers(MEMBERS, " NUNEZ eli"))).toEqual(["Elías Núñez"]);
});
