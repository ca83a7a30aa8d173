import contract from "@contracts/geometry.json";

import { computeDistanceM, computeDistanceToEdgeM, isInsidePolygon } from "./geometry";

test.each(contract.distance)("distance matches the contract: $name", ({ from, to, expectedM }) => {
  expect(computeDistanceM(from, to)).toBeCloseTo(expectedM, 2);
});

test.each(contract.containment)("containment matches the contract: $name", (vector) => {
  expect(isInsidePolygon(vector.position, contract.polygons[vector.polygon])).toBe(vector.expected);
});

test("distance to a polygon is measured to its nearest edge", () => {
  const distanceM = computeDistanceToEdgeM({ lat: 19.46, lng: -99.14 }, contract.polygons.square);

  expect(Math.round(distanceM)).toBe(1112);
});
