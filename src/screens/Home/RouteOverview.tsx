import { router } from "expo-router";
import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import type { LocationFix } from "@/device/location";
import type { DayRoute } from "@/features/route/dayRoute";
import { useRouteEstimates } from "@/features/route/useRouteEstimates";
import { RouteProgress } from "@/screens/shared/RouteProgress";

import { LastVisitRow } from "./LastVisitRow";
import { NextStopCard } from "./NextStopCard";
import { NoStopCard } from "./NoStopCard";
import { OpenVisitCard } from "./OpenVisitCard";

interface Props {
  route: DayRoute;
  position: LocationFix | null;
}

export function RouteOverview({ route, position }: Props): ReactNode {
  const { stops, openVisit, nextStop, lastCompletedVisit } = route;
  const { estimateByStoreId, remainingDistanceM } = useRouteEstimates(stops, position);
  return (
    <>
      {stops.length > 0 && (
        <Touchable onPress={() => router.navigate("/route")}>
          <Card>
            <RouteProgress route={route} remainingDistanceM={remainingDistanceM} />
          </Card>
        </Touchable>
      )}
      {openVisit && <OpenVisitCard visit={openVisit} position={position} />}
      {!openVisit && nextStop && (
        <NextStopCard
          stop={nextStop}
          estimate={estimateByStoreId.get(nextStop.storeId)}
          position={position}
        />
      )}
      {!openVisit && !nextStop && <NoStopCard route={route} />}
      {lastCompletedVisit && <LastVisitRow visit={lastCompletedVisit} />}
    </>
  );
}
