import { buildPingEvent, buildTeamMember, buildTimestamp, OUT, TODAY } from "@test/factories";

import { mergeEvent } from "./mergeEvent";

const MEMBER = buildTeamMember({ visitedCount: 3 });
const OTHER_MEMBER = buildTeamMember({ userId: "other", name: "Luis Ortega" });

test("a ping moves its member and keeps their other fields", () => {
  const [member] = mergeEvent([MEMBER], buildPingEvent(OUT));

  expect(member).toMatchObject({ lat: 19.46, name: "Ana Torres", visitedCount: 3 });
});

test("other members keep their identity", () => {
  expect(mergeEvent([MEMBER, OTHER_MEMBER], buildPingEvent(OUT))[1]).toBe(OTHER_MEMBER);
});

test("an older ping does not move the pin backwards", () => {
  const event = buildPingEvent({ ...OUT, at: buildTimestamp("08:55") });

  expect(mergeEvent([MEMBER], event)).toEqual([MEMBER]);
});

test("a ping of an unknown member adds no nameless row", () => {
  expect(mergeEvent([OTHER_MEMBER], buildPingEvent())).toEqual([OTHER_MEMBER]);
});

test("the clock-in of an unknown member adds them", () => {
  const event = { type: "attendance", userId: "other", date: TODAY, member: OTHER_MEMBER } as const;

  expect(mergeEvent([MEMBER], event)).toEqual([MEMBER, OTHER_MEMBER]);
});
