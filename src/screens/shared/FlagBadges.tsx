import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Row } from "@/components/Layout";
import {
  type FlaggedRecord,
  listRecordFlags,
  type RecordFlag,
} from "@/features/reports/recordFlags";
import { useTranslation } from "@/locales/useTranslation";
import type { Tone } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";

const TONES: Record<RecordFlag, Tone> = {
  late: "warning",
  autoClosed: "warning",
  corrected: "accent",
  inZone: "success",
  outOfZone: "danger",
  positionMissing: "warning",
  locationMocked: "danger",
  clockSkewed: "danger",
  syncedLate: "neutral",
};

export function FlagBadge({ flag }: { flag: RecordFlag }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`reports.flags.${flag}.label`)} tone={TONES[flag]} />;
}

export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="xs" style={styles.row}>
      {children}
    </Row>
  );
}

interface Props {
  record: FlaggedRecord;
  /** Further badges, shown first. */
  children?: ReactNode;
}

/** A wrapping row of the flags that are set on `record`. Renders nothing when it is empty. */
export function FlagBadges({ record, children }: Props): ReactNode {
  const flags = listRecordFlags(record);
  if (flags.length === 0 && !children) return null;
  return (
    <BadgeRow>
      {children}
      {flags.map((flag) => (
        <FlagBadge key={flag} flag={flag} />
      ))}
    </BadgeRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.xxs } });
