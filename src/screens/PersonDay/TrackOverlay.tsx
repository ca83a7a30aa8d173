import type { ReactNode } from "react";
import { View } from "react-native";

import { MapLine, MapPin } from "@/components/MapOverlays";
import { useDevice } from "@/device/Device";
import type { Track } from "@/features/personDay/track";
import { useFormatter } from "@/features/session/useSession";
import { type PinStatus, STATUS_TONES } from "@/features/team/memberStatus";
import { getInitials } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

interface Props {
  track: Track;
  name: string;
  /** The colour of the last position's pin. */
  status: PinStatus;
}

/** The track from its first position to its last, dashed where there was no signal. */
export function TrackOverlay({
  track: { points, segments, gaps },
  name,
  status,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { Marker } = useDevice().map;
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  return (
    <>
      {segments.map((segment, index) => (
        <MapLine key={index} positions={segment.filter((point) => !point.inconclusive)} />
      ))}
      {gaps.map(
        ({ start, end }) =>
          end && <MapLine key={start.timeMs} dashed color="textMuted" positions={[start, end]} />,
      )}
      <Marker
        position={firstPoint}
        accessibilityLabel={t("personDay.map.firstPosition", {
          time: formatTime(firstPoint.timeMs),
        })}
      >
        <View style={styles.startDot} />
      </Marker>
      <MapPin
        content={getInitials(name)}
        tone={STATUS_TONES[status]}
        position={lastPoint}
        zIndex={2}
        accessibilityLabel={t("personDay.map.lastPosition", { time: formatTime(lastPoint.timeMs) })}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  startDot: {
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
