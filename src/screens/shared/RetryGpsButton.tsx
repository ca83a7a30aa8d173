import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import type { CurrentFix } from "@/features/location/useCurrentFix";
import { useTranslation } from "@/locales/useTranslation";

/** Renders nothing unless the fix is inaccurate or its search has timed out. */
export function RetryGpsButton({ currentFix }: { currentFix: CurrentFix }): ReactNode {
  const { t } = useTranslation();
  const { status, retrying, retryFix } = currentFix;
  if (status !== "inaccurate" && status !== "timedOut") return null;
  return (
    <Button
      fill
      variant="secondary"
      icon={RefreshCw}
      label={t("attendance.retryGps")}
      busy={retrying}
      onPress={retryFix}
    />
  );
}
