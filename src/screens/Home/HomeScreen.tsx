import type { ReactNode } from "react";

import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SkeletonBlock, SkeletonList } from "@/components/Skeleton";
import { useDuty } from "@/features/attendance/useDuty";
import { useCurrentPosition } from "@/features/location/useCurrentPosition";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useFormatter, useProfile, useSession } from "@/features/session/useSession";
import { useSyncState } from "@/features/sync/useSyncState";
import { splitWords } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { FirstDownloadFallback } from "@/screens/shared/FirstDownloadFallback";
import { SyncBadge } from "@/screens/shared/SyncBadge";

import { AutoClosedShiftCard } from "./AutoClosedShiftCard";
import { DutyCard } from "./DutyCard";
import { GeofenceBanner } from "./GeofenceBanner";
import { RouteOverview } from "./RouteOverview";
import { TrackingBanner } from "./TrackingBanner";

const DUTY_CARD_HEIGHT = 146;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { sync } = useSession();
  const [firstName = ""] = splitWords(useProfile().user.name);
  const { download } = useSyncState();
  const duty = useDuty();
  const route = useTodayRoute();
  const position = useCurrentPosition();
  const downloaded = route.cacheStatus !== "missing";
  // The first download may bring today's clock-in. Once it has failed, work goes on without it.
  const dutyKnown = downloaded || download.error !== null || duty.status !== "off_duty";

  return (
    <Screen
      header={
        <TabHeader
          caption={formatDate(route.date, "longDate")}
          title={t("home.greeting", { name: firstName })}
          trailing={<SyncBadge />}
        />
      }
    >
      <ScrollContent onRefresh={() => sync.syncNow()}>
        {duty.status !== "finished" && (
          <>
            <TrackingBanner />
            <GeofenceBanner position={position} onDuty={duty.status === "on_duty"} />
          </>
        )}
        {dutyKnown ? <DutyCard duty={duty} /> : <SkeletonBlock height={DUTY_CARD_HEIGHT} />}
        <AutoClosedShiftCard duty={duty} />
        {downloaded ? (
          <RouteOverview route={route} position={position} />
        ) : (
          <FirstDownloadFallback skeleton={<SkeletonList rowCount={3} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
