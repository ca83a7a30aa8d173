import type { StopStatus } from "@/api/generated";
import contract from "@contracts/route-eta.json";
import { buildRouteStop } from "@test/factories";

import { estimatePendingStops } from "./estimates";

test.each(contract.estimates)("estimates match the contract: $name", (vector) => {
  const stops = vector.stops.map((stop) =>
    buildRouteStop({ ...stop, status: stop.status as StopStatus }),
  );

  expect(estimatePendingStops(vector.origin, stops, vector.averageSpeedKmh)).toMatchObject(
    vector.expected.map((estimate) => ({
      ...estimate,
      legDistanceM: expect.closeTo(estimate.legDistanceM),
      distanceM: expect.closeTo(estimate.distanceM),
    })),
  );
});
