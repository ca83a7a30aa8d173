import { buildFix, OUT, ZONE } from "@test/factories";

import { isAccurateFix, selectBestFix } from "./fixes";
import { computeDistanceOutsideZoneM } from "./zoneDistance";

test.each([
  [100, true],
  [100.1, false],
  [null, false],
])("an accuracy of %s m is accurate: %s", (accuracyM, expected) => {
  expect(isAccurateFix(buildFix({ accuracyM }))).toBe(expected);
});

describe("the best fix", () => {
  const current = { accuracyM: 10, timestampMs: 0 };

  test.each([
    ["ignores a brief loss of accuracy", { accuracyM: 250, timestampMs: 4_000 }, 10],
    ["follows a lasting loss of accuracy", { accuracyM: 250, timestampMs: 5_000 }, 250],
    ["follows a gain in accuracy", { accuracyM: 5, timestampMs: 1_000 }, 5],
    ["follows a move beyond both accuracies", { ...OUT, accuracyM: 50, timestampMs: 1_000 }, 50],
  ])("%s", (_name, candidate, expectedAccuracyM) => {
    expect(selectBestFix(buildFix(current), buildFix(candidate)).accuracyM).toBe(expectedAccuracyM);
  });
});

describe("the distance outside the zone", () => {
  test("is null on the edge", () => {
    expect(computeDistanceOutsideZoneM(buildFix({ lat: 19.45 }), ZONE)).toBeNull();
  });

  test("is null for an inaccurate fix whose circle reaches the zone", () => {
    expect(computeDistanceOutsideZoneM(buildFix({ ...OUT, accuracyM: 1500 }), ZONE)).toBeNull();
  });

  test("is measured for an inaccurate fix whose circle stays outside", () => {
    expect(computeDistanceOutsideZoneM(buildFix({ ...OUT, accuracyM: 500 }), ZONE)).toBeCloseTo(
      1112,
      0,
    );
  });
});
