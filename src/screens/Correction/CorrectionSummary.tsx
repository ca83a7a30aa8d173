import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { KeyFigures } from "@/components/KeyFigures";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/device/useCurrentTime";
import {
  computeCorrectedDurationMs,
  type CorrectionTarget,
  type ShiftTimes,
} from "@/features/personDay/correction";
import { computeOnDutyMs } from "@/features/personDay/personDay";
import { useFormatter } from "@/features/session/useSession";
import { MISSING_VALUE } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  personName: string | undefined;
  target: CorrectionTarget;
  times: ShiftTimes;
}

/** Whose day is being corrected, and what the correction does to their hours. */
export function CorrectionSummary({ personName, target, times }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const currentMs = computeOnDutyMs(target.shift, useCurrentTime());
  const correctedMs = computeCorrectedDurationMs(times, target);

  return (
    <Card>
      <Column gap="xxs">
        <Text variant="subheading">{personName}</Text>
        <Text variant="caption" color="textMuted">
          {formatDate(target.date, "longDate")}
        </Text>
      </Column>
      <Divider />
      <KeyFigures
        figures={[
          { label: t("personDay.correction.before"), value: formatDuration(currentMs) },
          {
            label: t("personDay.correction.after"),
            value: correctedMs === null ? MISSING_VALUE : formatDuration(correctedMs),
            color: "accent",
          },
        ]}
      />
    </Card>
  );
}
