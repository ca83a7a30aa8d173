import CloudOff from "lucide-react-native/icons/cloud-off";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { ImportJob } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { Column, Row } from "@/components/Layout";
import { ProgressBar } from "@/components/ProgressBar";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { useTheme } from "@/theme/useTheme";

interface Props {
  job: ImportJob;
  pollingFailed: boolean;
}

export function JobProgress({
  job: { processedCount, totalCount },
  pollingFailed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { colors } = useTheme();
  const title = t("imports.progress.title");
  return (
    <ScrollContent>
      {pollingFailed && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t("common.refreshFailed")}
          message={t("imports.progress.pollingFailed")}
        />
      )}
      <Column fill justify="center">
        <Column gap="sm">
          <EmptyState
            icon={FileSpreadsheet}
            title={title}
            message={t("imports.progress.message")}
          />
          <ProgressBar
            fraction={totalCount ? processedCount / totalCount : 0}
            accessibilityLabel={title}
          />
          <Row gap="sm" justify="center">
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Text variant="caption" color="textMuted" tabular>
              {t("imports.progress.rows", {
                processedCount: formatNumber(processedCount),
                totalCount: formatNumber(totalCount ?? 0),
              })}
            </Text>
          </Row>
        </Column>
      </Column>
    </ScrollContent>
  );
}
