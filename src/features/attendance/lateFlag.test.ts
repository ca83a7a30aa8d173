import contract from "@contracts/late-flag.json";

import { isLateClockIn } from "./lateFlag";

test.each(contract.late)("the late flag matches the contract: $name", (vector) => {
  expect(isLateClockIn(vector.at, vector)).toBe(vector.expected);
});
