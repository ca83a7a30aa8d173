import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Flag from "lucide-react-native/icons/flag";
import Route from "lucide-react-native/icons/route";

import type { Action } from "@/components/Banner";
import type { DayRoute } from "@/features/route/dayRoute";
import { useManualSync } from "@/features/sync/useManualSync";
import { useTranslation } from "@/locales/useTranslation";
import type { Tone } from "@/theme/colors";

const APPEARANCES = {
  expired: { icon: CloudOff, tone: "warning" },
  unscheduled: { icon: Route, tone: "accent" },
  finished: { icon: Flag, tone: "success" },
} as const;

interface NoStopMessage {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  action: Action;
}

function getReason({ cacheStatus, stops }: DayRoute): keyof typeof APPEARANCES {
  if (cacheStatus === "expired") return "expired";
  return stops.length === 0 ? "unscheduled" : "finished";
}

/** Explains why `route` has no stop left to visit, and what the worker can do instead. */
export function useNoStopMessage(route: DayRoute): NoStopMessage {
  const { t } = useTranslation();
  const manualSync = useManualSync();
  const reason = getReason(route);

  return {
    ...APPEARANCES[reason],
    title: t(`route.${reason}.title`),
    message: t(`route.${reason}.message`),
    action:
      reason === "expired"
        ? { label: t("route.expired.action"), onPress: manualSync.run }
        : { label: t("route.findStore"), onPress: () => router.navigate("/stores") },
  };
}
