import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { type ReactNode, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useCurrentPosition } from "@/features/location/useCurrentPosition";
import type { DayRoute } from "@/features/route/dayRoute";
import { useRouteEstimates } from "@/features/route/useRouteEstimates";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { FirstDownloadFallback } from "@/screens/shared/FirstDownloadFallback";
import { RouteProgress } from "@/screens/shared/RouteProgress";
import { useNoStopMessage } from "@/screens/shared/useNoStopMessage";

import { RouteMap } from "./RouteMap";
import { StopList } from "./StopList";

function EmptyRoute({ route }: { route: DayRoute }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession();
  const message = useNoStopMessage(route);
  return (
    <Screen header={<TabHeader title={t("route.title")} />}>
      <ScrollContent onRefresh={() => sync.syncNow()}>
        {route.cacheStatus === "missing" ? <FirstDownloadFallback /> : <EmptyState {...message} />}
      </ScrollContent>
    </Screen>
  );
}

function ScheduledRoute({ route }: { route: DayRoute }): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<"list" | "map">("list");
  const position = useCurrentPosition();
  const { estimateByStoreId, remainingDistanceM } = useRouteEstimates(route.stops, position);
  const RouteView = view === "list" ? StopList : RouteMap;

  const viewToggle = (
    <SegmentedControl
      value={view}
      onChange={setView}
      segments={[
        { value: "list", label: t("route.views.list"), icon: List },
        { value: "map", label: t("route.views.map"), icon: MapIcon },
      ]}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t("route.title")} trailing={viewToggle} />}
      toolbar={<RouteProgress route={route} remainingDistanceM={remainingDistanceM} />}
    >
      <RouteView route={route} estimateByStoreId={estimateByStoreId} position={position} />
    </Screen>
  );
}

export function RouteScreen(): ReactNode {
  const route = useTodayRoute();
  return route.stops.length > 0 ? <ScheduledRoute route={route} /> : <EmptyRoute route={route} />;
}
