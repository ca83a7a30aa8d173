import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useExportForm } from "@/features/exports/useExportForm";
import { useReportParams } from "@/features/reports/navigation";
import { useRangeLabel } from "@/features/reports/useRangeLabels";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

import { ExportFields } from "./ExportFields";
import { ExportProgressSheet } from "./ExportProgressSheet";

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { report = "attendance", ...filter } = useReportParams<"export">();
  const form = useExportForm({ ...filter, report, format: "xlsx" });
  const { options, sourceSelection, creation, job, dismissJob } = form;
  const rangeLabel = useRangeLabel(options);

  const footer = (
    <>
      <ErrorBanner error={creation.error} title={t("reportExport.failed")} />
      <Button
        icon={Share}
        label={
          creation.error ? t("common.retry") : t("reportExport.submit", { period: rangeLabel })
        }
        busy={creation.pending}
        disabled={options.report === "answers" && !sourceSelection.source}
        onPress={creation.run}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t("reportExport.title")} />} footer={footer}>
      <ExportFields form={form} />
      {job && <ExportProgressSheet job={job} onRestart={creation.run} onClose={dismissJob} />}
    </Screen>
  );
}
