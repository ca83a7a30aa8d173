import type { TeamMember } from "@/api/generated";
import { toEpochMs } from "@/lib/dates";
import { buildTeamMember, buildTimestamp, NOW } from "@test/factories";

import { listStatuses } from "./memberStatus";

const CONTEXT = { nowMs: toEpochMs(NOW), pastStartTime: true };

test.each<[string, Partial<TeamMember>, string[]]>([
  ["inside the zone", {}, ["inZone"]],
  ["one accurate ping outside", { inZone: false }, ["outside"]],
  ["an inconclusive ping outside", { inZone: false, inconclusive: true }, ["inZone"]],
  ["an inconclusive ping during a breach", { inconclusive: true, breachStartAt: NOW }, ["outside"]],
  ["seen 14 minutes ago", { at: buildTimestamp("08:46") }, ["inZone"]],
  ["seen 15 minutes ago", { at: buildTimestamp("08:45") }, ["noSignal"]],
  ["on duty without any position", { at: null, inZone: null }, ["noSignal"]],
  ["foreground tracking", { trackingMode: "foreground" }, ["limitedTracking"]],
  ["stopped tracking", { trackingMode: "stopped" }, ["trackingStopped"]],
  ["a mocked position outside", { inZone: false, locationMocked: true }, ["outside", "mocked"]],
  [
    "clocked out outside",
    { dutyState: "off_duty", inZone: false, trackingMode: "stopped" },
    ["offDuty"],
  ],
  ["not started, without stops", { dutyState: "not_started" }, ["notStarted"]],
  ["not started, with stops", { dutyState: "not_started", totalCount: 5 }, ["overdue"]],
])("statuses of a member: %s", (_description, overrides, expectedStatuses) => {
  expect(listStatuses(buildTeamMember(overrides), CONTEXT)).toEqual(expectedStatuses);
});

test("nobody is overdue before the start time", () => {
  const member = buildTeamMember({ dutyState: "not_started", totalCount: 5 });

  expect(listStatuses(member, { ...CONTEXT, pastStartTime: false })).toEqual(["notStarted"]);
});
