import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";

import { Disc } from "@/components/Disc";
import { useDevice } from "@/device/Device";
import { type Cluster, computeCenter } from "@/features/team/clusters";
import { getPinStatus, PIN_STATUSES, STATUS_TONES } from "@/features/team/memberStatus";
import { getInitials } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { applyOpacity, TONE_TOKENS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook, useTheme } from "@/theme/useTheme";

const HALO_OPACITY = 0.28;

interface Props {
  cluster: Cluster;
  hasTrackingProblem: boolean;
  onPress: (cluster: Cluster) => void;
}

/** Clustering returns new arrays after every ping, so `cluster` is compared by its members. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    shallow(previous.cluster, next.cluster) &&
    previous.hasTrackingProblem === next.hasTrackingProblem &&
    previous.onPress === next.onPress
  );
}

/** One person's initials, or the number of people in a cluster. */
export const TeamPin = memo(function TeamPin({
  cluster,
  hasTrackingProblem,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  const [member] = cluster;
  const status = getPinStatus(member);
  const tone = STATUS_TONES[status];
  const isSingle = cluster.length === 1;
  const name = isSingle ? member.name : t("team.cluster", { total: cluster.length });
  const backgroundColor = applyOpacity(colors[TONE_TOKENS[tone].foreground], HALO_OPACITY);

  return (
    <Marker
      position={computeCenter(cluster)}
      zIndex={PIN_STATUSES.indexOf(status)}
      accessibilityLabel={`${name}, ${t(`team.status.${status}`)}`}
      onPress={() => onPress(cluster)}
    >
      <View style={[styles.halo, !isSingle && { backgroundColor }]}>
        <Disc
          variant="pin"
          tone={tone}
          content={isSingle ? getInitials(member.name) : `+${cluster.length}`}
        />
        {hasTrackingProblem && <View style={styles.problemDot} />}
      </View>
    </Marker>
  );
}, arePropsEqual);

const useStyles = createStyleHook((colors) => ({
  halo: { padding: SPACING.xs, borderRadius: RADIUS.pill },
  problemDot: {
    position: "absolute",
    top: SPACING.xxs,
    right: SPACING.xxs,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.onInverse,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warning,
  },
}));
