import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import type { CheckInState } from "@/features/visits/useCheckIn";
import { useCachedStore } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";
import { RetryGpsButton } from "@/screens/shared/RetryGpsButton";

interface Props {
  state: CheckInState;
  onCheckIn: () => void;
}

export function CheckInActions({ state, onCheckIn }: Props): ReactNode {
  const { t } = useTranslation();
  const { currentFix, fix, checkIn } = state;
  return (
    <>
      <ErrorBanner error={checkIn.error} />
      <Row wrap gap="sm">
        <RetryGpsButton currentFix={currentFix} />
        <Button
          fill
          label={t("visit.checkIn.action")}
          disabled={!fix}
          busy={checkIn.pending}
          onPress={onCheckIn}
        />
      </Row>
    </>
  );
}

/** Replaces the check-in while the visit to the store `storeId` is still open. */
export function OpenVisitPrompt({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const store = useCachedStore(storeId);
  return (
    <>
      <Banner
        tone="warning"
        title={t("attendance.openVisit.title")}
        message={store && t("visit.checkIn.otherVisitOpen", { store: store.name })}
      />
      <Button
        label={t("attendance.openVisit.action")}
        onPress={() => router.replace(`/store/${storeId}/visit`)}
      />
    </>
  );
}
