import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import { type AttendanceDraft, useAttendanceSave } from "@/features/attendance/useAttendanceSave";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";
import { RetryGpsButton } from "@/screens/shared/RetryGpsButton";

export function AttendanceActions(draft: AttendanceDraft): ReactNode {
  const { t } = useTranslation();
  const { saving, withoutPosition } = useAttendanceSave(draft);
  const { status } = draft.currentFix;
  return (
    <>
      <ErrorBanner error={saving.error} />
      <Row wrap gap="sm">
        <RetryGpsButton currentFix={draft.currentFix} />
        <Button
          fill
          label={t(
            withoutPosition ? "attendance.withoutPosition" : `attendance.${draft.type}.action`,
          )}
          disabled={status !== "ready" && !withoutPosition}
          busy={saving.pending}
          onPress={saving.run}
        />
      </Row>
    </>
  );
}
