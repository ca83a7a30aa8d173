import { moveNorth } from "@dev/preview/panel/positionPresets";
import { STORE } from "@test/factories";

import { countReasonCharacters, measureProximity } from "./checkInRules";

test.each([
  [150, false],
  [150.004, false],
  [150.01, true],
])("%d m from a store with a radius of 150 m is far: %s", (distanceM, expected) => {
  expect(measureProximity(moveNorth(STORE, distanceM), STORE).far).toBe(expected);
});

test.each([
  ["  gate  ", 4],
  ["a b c", 5],
  ["🚧🚧🚧", 3],
])("the reason %j has %d characters", (reason, expected) => {
  expect(countReasonCharacters(reason)).toBe(expected);
});
