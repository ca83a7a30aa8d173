import type { LocationFix } from "@/device/location";
import type { DayRoute } from "@/features/route/dayRoute";
import type { RouteEstimates } from "@/features/route/useRouteEstimates";

/** The props of the list and of the map. */
export interface RouteViewProps extends Pick<RouteEstimates, "estimateByStoreId"> {
  route: DayRoute;
  position: LocationFix | null;
}
