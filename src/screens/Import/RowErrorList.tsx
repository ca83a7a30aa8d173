import type { ReactNode } from "react";

import type { ImportJob, ImportPreview } from "@/api/generated";
import { CardList } from "@/components/CardList";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  result: ImportPreview | ImportJob;
  header: ReactNode;
}

/** The scrolling body of the review and of the result. */
export function RowErrorList({ result: { errors, errorCount }, header }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <CardList
      items={errors}
      getKey={(error) => String(error.row)}
      getSectionTitle={() => t("imports.rejectedRows.title")}
      renderRow={({ row, column, value, code }) => (
        <ListRow
          title={joinDetails([t("imports.rejectedRows.row", { row }), column])}
          footer={
            <>
              {value ? (
                <Text variant="label" color="danger" numberOfLines={2}>
                  {t("imports.rejectedRows.value", { value })}
                </Text>
              ) : null}
              <Text variant="caption" color="textSecondary">
                {t(`imports.rowErrors.${code}`)}
              </Text>
            </>
          }
        />
      )}
      header={header}
      footer={
        errorCount > errors.length && (
          <Text variant="caption" color="textMuted" align="center">
            {t("imports.rejectedRows.truncated", {
              listedCount: errors.length,
              totalCount: formatNumber(errorCount),
            })}
          </Text>
        )
      }
    />
  );
}
