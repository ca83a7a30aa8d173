import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { usePushStatus } from "@/features/push/usePushStatus";
import { useTranslation } from "@/locales/useTranslation";

/** Says why this phone would not be notified of an alert and offers the remedy, or renders nothing. */
export function PushBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, enablePush } = usePushStatus();
  if (status === "checking" || status === "enabled") return null;

  return (
    <Banner
      tone={status === "undetermined" ? "accent" : "neutral"}
      icon={status === "undetermined" ? BellRing : BellOff}
      title={t(`alerts.push.${status}.title`)}
      message={t(`alerts.push.${status}.message`)}
      action={{ label: t(`alerts.push.${status}.action`), onPress: enablePush }}
    />
  );
}
