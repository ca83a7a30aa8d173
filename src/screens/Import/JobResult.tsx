import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import type { ImportJob } from "@/api/generated";
import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/ScrollContent";
import { describeErrorCode } from "@/features/errors/errorMessages";
import { useTranslation } from "@/locales/useTranslation";

import { CountsCard } from "./CountsCard";
import { RowErrorList } from "./RowErrorList";

export function JobResult({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation();
  const failure = {
    icon: TriangleAlert,
    tone: "danger",
    title: t("imports.result.failed"),
  } as const;
  const success = { icon: CircleCheck, tone: "success", title: t("imports.result.title") } as const;

  if (job.status === "failed") {
    return (
      <ScrollContent>
        <EmptyState
          {...failure}
          message={describeErrorCode(job.errorCode ?? "internal_error", t)}
        />
      </ScrollContent>
    );
  }
  const header = (
    <>
      <EmptyState
        {...(job.createdCount + job.updatedCount > 0 ? success : failure)}
        message={t(job.errorCount > 0 ? "imports.result.someInvalid" : "imports.result.allValid")}
      />
      <CountsCard stage="result" result={job} />
    </>
  );
  return <RowErrorList result={job} header={header} />;
}
