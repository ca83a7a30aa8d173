import type { ReactNode } from "react";

import { CardList } from "@/components/CardList";
import { Text } from "@/components/Text";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { DirectionsButton } from "@/screens/shared/DirectionsButton";

import type { RouteViewProps } from "./routeView";
import { StopRow } from "./StopRow";

export function StopList({ route, estimateByStoreId, position }: RouteViewProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { stops, nextStop, openVisit } = route;
  return (
    <CardList
      items={stops}
      getKey={(stop) => stop.storeId}
      renderRow={(stop) => (
        <StopRow
          stop={stop}
          estimate={estimateByStoreId.get(stop.storeId)}
          highlighted={stop === nextStop && !openVisit}
        />
      )}
      footer={
        <>
          {nextStop && (
            <DirectionsButton destination={nextStop} label={t("route.directionsToNextStop")} />
          )}
          {estimateByStoreId.size > 0 && (
            <Text variant="caption" color="textMuted" align="center">
              {t(position ? "route.estimates.fromPosition" : "route.estimates.fromNextStop")}
            </Text>
          )}
        </>
      }
      onRefresh={() => sync.syncNow()}
    />
  );
}
