import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { TeamMember } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Avatar } from "@/components/Disc";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useFormatter, useProfile } from "@/features/session/useSession";
import {
  getPinStatus,
  listStatuses,
  STATUS_TONES,
  type StatusContext,
} from "@/features/team/memberStatus";
import { toEpochMs } from "@/lib/dates";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

interface Props {
  member: TeamMember;
  statusContext: StatusContext;
  onPress: (userId: string) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  statusContext,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatTime } = useFormatter();
  const { workdayStart } = useProfile().organisation;
  const statuses = listStatuses(member, statusContext);
  const { name, at, clockOutAt, visitedCount, totalCount } = member;

  const lastSeenText =
    at && t("team.seen", { age: formatAge(statusContext.nowMs - toEpochMs(at)) });
  const details = joinDetails([
    totalCount > 0 ? t("route.progress", { visitedCount, totalCount }) : t("team.noRoute"),
    clockOutAt ? t("team.clockedOut", { time: formatTime(clockOutAt) }) : lastSeenText,
    statuses.includes("overdue") && t("team.overdue", { time: workdayStart }),
  ]);

  return (
    <Touchable onPress={() => onPress(member.userId)} style={styles.row}>
      <Avatar name={name} tone={STATUS_TONES[getPinStatus(member)]} />
      <Column fill gap="xxs">
        <Row wrap gap="xs">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {statuses.map((status) => (
            <Badge key={status} label={t(`team.status.${status}`)} tone={STATUS_TONES[status]} />
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  name: { flexGrow: 1 },
});
