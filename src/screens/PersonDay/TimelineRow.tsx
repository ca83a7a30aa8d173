import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import type { PersonDay } from "@/features/personDay/personDay";
import type { TimelineEntry } from "@/features/personDay/timeline";
import { useFormatter, useProfile } from "@/features/session/useSession";
import { type CalendarDate, getLocalDate } from "@/lib/dates";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { FlagBadges } from "@/screens/shared/FlagBadges";
import { openVisitDetail } from "@/screens/shared/links";
import { QuotedReason } from "@/screens/shared/QuotedReason";
import { SPACING } from "@/theme/metrics";
import { LIMITED_FONT_SCALE } from "@/theme/typography";

import { describeEntry } from "./describeEntry";
import { SelfieButton } from "./SelfieButton";

interface Props {
  entry: TimelineEntry;
  /** An entry made on another date than `day.date`, such as a later correction, shows its date. */
  day: PersonDay;
  today: CalendarDate;
  nowMs: number;
  /** Undefined when the user may not correct this day. */
  onCorrect: (() => void) | undefined;
}

export function TimelineRow({ entry, day, today, nowMs, onCorrect }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useNarrowLayout();
  const entryDate = getLocalDate(entry.timeMs, useProfile().organisation.timezone);
  const { icon, tone, title, details, reason, flags } = describeEntry(entry, {
    ...formatter,
    t,
    today,
    nowMs,
  });
  const selfieUrl = entry.kind === "attendance" ? entry.event.selfieUrl : null;

  function getPressHandler(): (() => void) | undefined {
    if (entry.kind === "visit") return () => openVisitDetail(entry.visit.id);
    return entry.kind === "autoClose" ? onCorrect : undefined;
  }

  return (
    <ListRow
      leading={
        <Row gap="sm" style={isNarrow && styles.stacked}>
          <Text
            variant="caption"
            color="textMuted"
            tabular
            align={isNarrow ? "center" : undefined}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.time}
          >
            {entryDate === day.date
              ? formatter.formatTime(entry.timeMs)
              : formatter.formatDate(entryDate, "shortDate")}
          </Text>
          <IconTile icon={icon} tone={tone} />
        </Row>
      }
      title={title}
      subtitle={joinDetails(details)}
      footer={
        <>
          <QuotedReason reason={reason} />
          {flags && <FlagBadges record={flags} />}
        </>
      }
      trailing={selfieUrl && <SelfieButton url={selfieUrl} title={title} />}
      onPress={getPressHandler()}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 46 },
  stacked: { flexDirection: "column-reverse", gap: SPACING.xxs },
});
