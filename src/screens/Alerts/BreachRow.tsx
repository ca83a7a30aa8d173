import type { ReactNode } from "react";

import type { Breach } from "@/api/generated";
import { Avatar } from "@/components/Disc";
import { Column } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import { computeBreachDurationMs } from "@/features/alerts/breachDuration";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { openPersonDay } from "@/screens/shared/links";

export function BreachRow({ breach, nowMs }: { breach: Breach; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatTimeRange } = useFormatter();
  const isNarrow = useNarrowLayout();
  const { startAt, endAt, zoneName } = breach;
  const isOpen = breach.state === "open";
  const period = endAt
    ? formatTimeRange(startAt, endAt)
    : t("route.since", { time: formatTime(startAt) });

  return (
    <ListRow
      leading={<Avatar name={breach.userName} tone={isOpen ? "danger" : "neutral"} />}
      title={breach.userName}
      subtitle={isNarrow ? `${zoneName}\n${period}` : joinDetails([zoneName, period])}
      trailing={
        <Column align="flex-end" gap="xxs">
          <Text variant="bodyStrong" color={isOpen ? "danger" : "text"} tabular>
            {formatDuration(computeBreachDurationMs(breach, nowMs))}
          </Text>
          <Text variant="caption" color={isOpen ? "danger" : "textMuted"}>
            {t(`alerts.state.${breach.autoClosed ? "autoClosed" : breach.state}`)}
          </Text>
        </Column>
      }
      onPress={() => openPersonDay(breach.userId, breach.date)}
    />
  );
}
