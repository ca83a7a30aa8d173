import Maximize from "lucide-react-native/icons/maximize-2";
import Minimize from "lucide-react-native/icons/minimize-2";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Visit } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { MapCanvas } from "@/components/MapCanvas";
import { MapPin, MapPolygon } from "@/components/MapOverlays";
import { useDevice } from "@/device/Device";
import type { PersonDay } from "@/features/personDay/personDay";
import { getLastPointStatus, type Track } from "@/features/personDay/track";
import type { Person } from "@/features/personDay/usePerson";
import { useToday } from "@/features/session/useSession";
import { getVisitProgress, VISIT_TONES } from "@/features/visitDetail/visitProgress";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";
import { openVisitDetail } from "@/screens/shared/links";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { TrackOverlay } from "./TrackOverlay";

export const MAP_THUMBNAIL_HEIGHT = 200;
const THUMBNAIL_PADDING = { top: 24, bottom: 24, right: MIN_TOUCH_SIZE + SPACING.xxl };

interface Props {
  day: PersonDay;
  track: Track;
  person: Person | undefined;
  nowMs: number;
  /** An expanded map fills the screen and takes gestures; a thumbnail scrolls with the page. */
  expanded: boolean;
  onToggleExpanded: () => void;
}

function getCheckInPosition(visit: Visit): Position {
  return { lat: visit.checkInLat, lng: visit.checkInLng };
}

export function DayMap({
  day,
  track,
  person,
  nowMs,
  expanded,
  onToggleExpanded,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { available } = useDevice().map;
  const today = useToday();
  const safeAreaInsets = useSafeAreaInsets();
  const zoneVertices = person?.zone?.polygon;
  const positions = [...track.points, ...day.visits.map(getCheckInPosition)];
  if (positions.length === 0 && !expanded) return null;

  return (
    <View style={expanded ? styles.expanded : styles.thumbnail}>
      <MapCanvas
        interactive={expanded}
        focusPositions={positions.length > 1 ? positions : [...positions, ...(zoneVertices ?? [])]}
        // A thumbnail follows the growing track. An expanded map keeps the user's panning.
        focusKey={expanded ? day.date : `${day.date}/${positions.length}`}
        padding={expanded ? undefined : THUMBNAIL_PADDING}
        bottomInset={expanded ? safeAreaInsets.bottom : 0}
      >
        {zoneVertices && <MapPolygon vertices={zoneVertices} />}
        <TrackOverlay
          track={track}
          name={person?.name ?? ""}
          status={getLastPointStatus(day, track, nowMs)}
        />
        {day.visits.map((visit) => {
          const stop = day.stops.find(({ storeId }) => storeId === visit.storeId);
          return (
            <MapPin
              key={visit.id}
              content={stop ? String(stop.seq) : Store}
              tone={VISIT_TONES[getVisitProgress(visit, today, nowMs).status]}
              position={getCheckInPosition(visit)}
              zIndex={1}
              accessibilityLabel={t("personDay.map.visit", { store: visit.storeName })}
              onPress={expanded ? () => openVisitDetail(visit.id) : undefined}
            />
          );
        })}
      </MapCanvas>
      {available && (
        <View style={styles.control}>
          <IconButton
            floating
            icon={expanded ? Minimize : Maximize}
            accessibilityLabel={t(expanded ? "personDay.map.collapse" : "personDay.map.expand")}
            onPress={onToggleExpanded}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    height: MAP_THUMBNAIL_HEIGHT,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  expanded: { flex: 1, marginTop: SPACING.xs },
  control: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
}));
