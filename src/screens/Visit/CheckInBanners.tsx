import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";

import type { Store } from "@/api/generated";
import { Banner } from "@/components/Banner";
import type { LocationFix } from "@/device/location";
import { useDuty } from "@/features/attendance/useDuty";
import { isAccurateFix } from "@/features/location/fixes";
import { computeStoreDay } from "@/features/route/storeDay";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useFormatter } from "@/features/session/useSession";
import { measureProximity } from "@/features/visits/checkInRules";
import { useTranslation } from "@/locales/useTranslation";
import { openAttendance } from "@/screens/shared/links";

export function ProximityBanner({ store, fix }: { store: Store; fix: LocationFix }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { distanceM, far } = measureProximity(fix, store);
  const values = { distance: formatDistance(distanceM), radius: formatDistance(store.radiusM) };
  const proximity = far ? "far" : "near";
  const message = t(`visit.checkIn.${proximity}Message`, values);
  return (
    <Banner
      tone={far ? "warning" : "success"}
      icon={far ? undefined : MapPin}
      title={t(`visit.checkIn.${proximity}Title`, values)}
      message={isAccurateFix(fix) ? message : `${message} ${t("visit.checkIn.weakSignal")}`}
    />
  );
}

export function DutyReminder(): ReactNode {
  const { t } = useTranslation();
  const { status } = useDuty();
  if (status === "on_duty") return null;
  if (status === "finished") {
    return <Banner tone="neutral" icon={Clock} title={t("visit.duty.finished")} />;
  }
  return (
    <Banner
      tone="accent"
      icon={Clock}
      title={t("visit.duty.offDuty")}
      action={{
        label: t("attendance.clock_in.action"),
        onPress: openAttendance,
      }}
    />
  );
}

/** Says that the store was already visited or skipped today, whether or not it is on the route. */
export function EarlierOutcomeBanner({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const { status, skipReason, visit } = computeStoreDay(useTodayRoute(), storeId);

  if (status === "skipped") {
    return (
      <Banner
        tone="neutral"
        icon={CircleSlash}
        title={t("visit.earlier.skipped")}
        message={skipReason ?? undefined}
      />
    );
  }
  if (!visit?.checkOutAt) return null;
  return (
    <Banner
      tone="neutral"
      icon={CircleCheck}
      title={t("visit.earlier.visited", {
        times: formatTimeRange(visit.checkInAt, visit.checkOutAt),
      })}
      message={t("visit.earlier.visitAgain")}
    />
  );
}
