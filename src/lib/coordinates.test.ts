import { parseCoordinates, roundPosition } from "./coordinates";

test.each([
  "19.43, -99.15",
  "19.43,-99.15",
  " (19.43, -99.15) ",
  "19.43\t-99.15\r",
  "19,43; -99,15",
  "19,43, -99,15",
  "19,43 -99,15",
])("%j is a latitude and a longitude", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 19.43, lng: -99.15 });
});

test("zero is a coordinate", () => {
  expect(parseCoordinates("0, -78")).toEqual({ lat: 0, lng: -78 });
});

test.each(["", "19.43", "19,43", "19.43, -99.15, 2240", "north, west", "-99.15, 19.43", "19, 181"])(
  "%j is not a position",
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test("a position is rounded to six decimal places", () => {
  expect(roundPosition({ lat: 19.43260771, lng: -99.13320849 })).toEqual({
    lat: 19.432608,
    lng: -99.133208,
  });
});
