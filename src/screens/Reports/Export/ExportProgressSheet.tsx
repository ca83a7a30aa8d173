import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { ExportJob } from "@/api/generated";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { type ExportProgress, useExportProgress } from "@/features/exports/useExportProgress";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";
import { useTheme } from "@/theme/useTheme";

import { NoDataState } from "../ReportStates";
import { ExportedFile } from "./ExportedFile";

interface ContentProps {
  progress: ExportProgress;
  onCancel: () => void;
}

function ProgressContent({ progress, onCancel }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();

  function renderProgress(fraction: number, text: string): ReactNode {
    return (
      <>
        <ProgressBar fraction={fraction} accessibilityLabel={text} />
        <Row aria-hidden gap="sm">
          <ActivityIndicator color={colors.accent} />
          <Column fill>
            <Text color="textSecondary" tabular>
              {text}
            </Text>
          </Column>
        </Row>
        <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
      </>
    );
  }

  switch (progress.status) {
    case "building": {
      const { processedCount, totalCount } = progress;
      if (!totalCount) return renderProgress(0, t("reportExport.starting"));
      const counts = { processed: formatNumber(processedCount), total: formatNumber(totalCount) };
      return renderProgress(processedCount / totalCount, t("reportExport.progress", counts));
    }
    case "downloading":
      return renderProgress(1, t("reportExport.downloading"));
    case "ready":
      return <ExportedFile file={progress.file} rowCount={progress.rowCount} />;
    case "empty":
      return <NoDataState />;
    case "failed":
      return (
        <>
          <ErrorBanner error={progress.error} title={t("reportExport.failed")} />
          <Button label={t("common.retry")} onPress={progress.retryExport} />
        </>
      );
  }
}

interface Props {
  job: ExportJob;
  onRestart: () => unknown;
  /** Closing the sheet abandons the job. */
  onClose: () => void;
}

export function ExportProgressSheet({ job, onRestart, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const progress = useExportProgress(job, onRestart);
  const title = t(progress.status === "ready" ? "reportExport.ready" : "reportExport.title");
  return (
    <Sheet title={title} onClose={onClose}>
      <ProgressContent progress={progress} onCancel={onClose} />
    </Sheet>
  );
}
