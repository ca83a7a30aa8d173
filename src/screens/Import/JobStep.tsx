import type { ReactNode } from "react";

import type { ImportJob } from "@/api/generated";
import { Button } from "@/components/Button";
import { navigateBack, StackHeader } from "@/components/Header";
import { Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { useImportJob } from "@/features/imports/useImportJob";
import { useTranslation } from "@/locales/useTranslation";

import { JobProgress } from "./JobProgress";
import { JobResult } from "./JobResult";

interface Props {
  startedJob: ImportJob;
  onRestart: () => void;
}

export function JobStep({ startedJob, onRestart }: Props): ReactNode {
  const { t } = useTranslation();
  const { job, pollingFailed } = useImportJob(startedJob);
  const header = <StackHeader title={t(`imports.resources.${job.resourceType}.title`)} />;

  if (job.status === "running") {
    return (
      <Screen header={header}>
        <JobProgress job={job} pollingFailed={pollingFailed} />
      </Screen>
    );
  }
  const footer = (
    <Row gap="md">
      <Button fill variant="secondary" label={t("imports.result.restart")} onPress={onRestart} />
      <Button fill label={t("common.done")} onPress={navigateBack} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <JobResult job={job} />
    </Screen>
  );
}
