import Locate from "lucide-react-native/icons/locate";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Banner } from "@/components/Banner";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { MAX_ACCURACY_M } from "@/features/location/fixes";
import type { CurrentFix } from "@/features/location/useCurrentFix";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { useTheme } from "@/theme/useTheme";

import { LocationPrompt } from "./LocationPrompt";

/** Says why there is no accurate position yet. Renders nothing once there is one. */
export function FixStatusRow({ currentFix }: { currentFix: CurrentFix }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const { status, fix } = currentFix;

  if (status === "ready") return null;
  if (status === "blocked") return <LocationPrompt />;
  if (status === "searching") {
    return (
      <ListRow
        leading={<IconTile icon={Locate} tone="accent" />}
        title={t("permissions.fix.searching")}
        subtitle={t("permissions.fix.searchingHint")}
        trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      title={t(`permissions.fix.${status}`)}
      message={
        fix?.accuracyM
          ? t("permissions.fix.accuracyAdvice", {
              accuracy: formatDistance(Math.ceil(fix.accuracyM)),
              limit: formatDistance(MAX_ACCURACY_M),
            })
          : t("permissions.fix.advice")
      }
    />
  );
}
