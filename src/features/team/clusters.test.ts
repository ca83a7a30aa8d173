import type { TeamMember } from "@/api/generated";
import { buildTeamMember, IN } from "@test/factories";

import { clusterMembers, isSeparable, type LocatedMember } from "./clusters";

const CITY_REGION = { ...IN, latDelta: 0.4, lngDelta: 0.2 };
const STREET_REGION = { ...IN, latDelta: 0.009, lngDelta: 0.0045 };

function buildMember(name: string, overrides: Partial<TeamMember> = {}) {
  return buildTeamMember({ name, ...overrides }) as LocatedMember;
}

function listClusterNames(members: LocatedMember[], region = CITY_REGION) {
  return clusterMembers(members, region, 390).map((cluster) => cluster.map(({ name }) => name));
}

const ANA = buildMember("Ana");
/** 111 m north of `ANA`. */
const BETO = buildMember("Beto", { lat: 19.441 });

test("neighbours share a pin on a city-wide map", () => {
  expect(listClusterNames([ANA, BETO])).toEqual([["Ana", "Beto"]]);
});

test("a separable cluster splits on a street-level map", () => {
  expect(isSeparable([ANA, BETO])).toBe(true);
  expect(listClusterNames([ANA, BETO], STREET_REGION)).toEqual([["Ana"], ["Beto"]]);
});

test("pins that would overlap are clustered between two zoom levels", () => {
  // Zoom 14.8 draws the two 34-point pins 31 points apart.
  const region = { ...IN, latDelta: 0.04, lngDelta: 0.0192 };
  const carla = buildMember("Carla", { lng: IN.lng + 0.00153 });

  expect(listClusterNames([ANA, carla], region)).toEqual([["Ana", "Carla"]]);
});

test("members in the same store are not separable", () => {
  expect(isSeparable([ANA, buildMember("Carla", { lat: 19.4401 })])).toBe(false);
});

test("a red or grey pin never joins a green cluster", () => {
  const members = [
    ANA,
    buildMember("Red", { inZone: false }),
    buildMember("Grey", { dutyState: "off_duty" }),
    BETO,
  ];

  expect(listClusterNames(members)).toEqual([["Grey"], ["Ana", "Beto"], ["Red"]]);
});

test("members far outside the region get no pin", () => {
  expect(listClusterNames([ANA, buildMember("Far", { lat: 25.67 })])).toEqual([["Ana"]]);
});
