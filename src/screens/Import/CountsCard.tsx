import type { ReactNode } from "react";

import type { ImportJob, ImportPreview } from "@/api/generated";
import { Card } from "@/components/Card";
import { KeyFigures } from "@/components/KeyFigures";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  stage: "review" | "result";
  result: ImportPreview | ImportJob;
}

export function CountsCard({ stage, result }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { createdCount, updatedCount, errorCount } = result;
  return (
    <Card>
      <KeyFigures
        figures={[
          { label: t(`imports.${stage}.created`), value: formatNumber(createdCount) },
          { label: t(`imports.${stage}.updated`), value: formatNumber(updatedCount) },
          {
            label: t(`imports.${stage}.rejected`),
            value: formatNumber(errorCount),
            color: errorCount > 0 ? "danger" : "text",
          },
        ]}
      />
    </Card>
  );
}
