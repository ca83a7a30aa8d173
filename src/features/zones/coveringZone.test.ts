import { buildZone, IN, OUT, ZONE } from "@test/factories";

import { findCoveringZone } from "./coveringZone";

test("the smallest of overlapping zones covers a position", () => {
  const largeZone = buildZone({
    polygon: [
      { lat: 19, lng: -100 },
      { lat: 20, lng: -99 },
      { lat: 19, lng: -98 },
    ],
  });

  expect(findCoveringZone(IN, [largeZone, ZONE])).toBe(ZONE);
});

test("a deactivated zone covers nothing", () => {
  expect(findCoveringZone(IN, [buildZone({ active: false })])).toBeUndefined();
});

test("a position outside every zone has none", () => {
  expect(findCoveringZone(OUT, [ZONE])).toBeUndefined();
});
