import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import type { CheckInState } from "@/features/visits/useCheckIn";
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
