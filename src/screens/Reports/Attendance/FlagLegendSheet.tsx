import type { ReactNode } from "react";

import { Column } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { RECORD_FLAGS } from "@/features/reports/recordFlags";
import { useTranslation } from "@/locales/useTranslation";
import { FlagBadge } from "@/screens/shared/FlagBadges";

import { DayStatusBadge } from "./DayRow";

function LegendEntry({ badge, text }: { badge: ReactNode; text: string }): ReactNode {
  return (
    <Column accessible align="flex-start" gap="xs">
      {badge}
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Column>
  );
}

export function FlagLegendSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("reports.legend.title")} onClose={onClose}>
      <Text color="textSecondary">{t("reports.legend.hours")}</Text>
      {(["open", "absent"] as const).map((status) => (
        <LegendEntry
          key={status}
          badge={<DayStatusBadge status={status} />}
          text={t(`reports.flags.${status}.description`)}
        />
      ))}
      {RECORD_FLAGS.map((flag) => (
        <LegendEntry
          key={flag}
          badge={<FlagBadge flag={flag} />}
          text={t(`reports.flags.${flag}.description`)}
        />
      ))}
    </Sheet>
  );
}
