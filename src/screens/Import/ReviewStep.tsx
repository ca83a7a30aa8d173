import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { ImportDraft, ImportFlow } from "@/features/imports/useImportFlow";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { CountsCard } from "./CountsCard";
import { RowErrorList } from "./RowErrorList";
import { StepScreen } from "./StepScreen";
import { UploadErrorBanner } from "./UploadErrorBanner";

export function ReviewStep({ flow, draft }: { flow: ImportFlow; draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { resourceType } = flow;
  const { createdCount, updatedCount, errorCount } = draft.preview;
  const validCount = createdCount + updatedCount;
  const start = useAsyncAction(flow.startImport);

  function renderSummary(): ReactNode {
    if (validCount === 0) {
      return (
        <Banner
          tone="danger"
          title={t("imports.review.noValidRows")}
          message={t("imports.review.noValidRowsMessage")}
        />
      );
    }
    if (errorCount === 0) return <Banner tone="success" title={t("imports.review.allValid")} />;
    return (
      <Banner
        tone="warning"
        title={t("imports.review.someInvalid")}
        message={t("imports.review.someInvalidMessage")}
      />
    );
  }

  const header = (
    <>
      <CountsCard stage="review" result={draft.preview} />
      {renderSummary()}
      {resourceType === "users" && createdCount > 0 && (
        <Banner tone="accent" title={t("imports.review.invitations")} />
      )}
      {resourceType === "schedules" && validCount > 0 && (
        <Banner tone="accent" title={t("imports.review.replacement")} />
      )}
    </>
  );
  const footer =
    validCount === 0 ? (
      <Button label={t("imports.review.chooseAnother")} onPress={flow.restartFlow} />
    ) : (
      <>
        <UploadErrorBanner error={start.error} />
        <Button
          label={t("imports.review.start", { count: validCount, number: formatNumber(validCount) })}
          busy={start.pending}
          onPress={() => start.run(draft)}
        />
      </>
    );

  return (
    <StepScreen step="review" resourceType={resourceType} footer={footer}>
      <RowErrorList result={draft.preview} header={header} />
    </StepScreen>
  );
}
