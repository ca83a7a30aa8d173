import { fitRegion } from "./mapRegion";

const SIZE = { width: 200, height: 400 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const NORTH_AND_SOUTH = [
  { lat: 1, lng: 0 },
  { lat: -1, lng: 0 },
];

test("the region has the aspect ratio of the map", () => {
  const region = fitRegion(NORTH_AND_SOUTH, SIZE, NO_PADDING);

  expect(region).toEqual({ lat: 0, lng: 0, latDelta: 2, lngDelta: 1 });
});

test("bottom padding moves the positions into the upper part", () => {
  const region = fitRegion(NORTH_AND_SOUTH, SIZE, { ...NO_PADDING, bottom: 200 });

  expect(region).toMatchObject({ lat: -1, latDelta: 4 });
});

test("a single position shows the surrounding streets", () => {
  expect(fitRegion([{ lat: 0, lng: 0 }], SIZE, NO_PADDING).latDelta).toBeCloseTo(0.0043, 4);
});
