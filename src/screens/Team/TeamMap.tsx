import Scan from "lucide-react-native/icons/scan";
import { memo, type ReactNode, useCallback, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { TeamMember } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { MapCanvas, type MapCanvasHandle } from "@/components/MapCanvas";
import { MapPolygon } from "@/components/MapOverlays";
import { useDevice } from "@/device/Device";
import { type Cluster, clusterMembers, hasPosition, isSeparable } from "@/features/team/clusters";
import { listFocusPositions } from "@/features/team/mapFocus";
import { listTrackingProblems, type StatusContext } from "@/features/team/memberStatus";
import type { TeamFilter } from "@/features/team/teamList";
import { useActiveZones } from "@/features/zones/useActiveZones";
import type { MapRegion } from "@/lib/mapRegion";
import { useTranslation } from "@/locales/useTranslation";
import { openPersonDay } from "@/screens/shared/links";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { ClusterSheet } from "./ClusterSheet";
import { TeamPin } from "./TeamPin";
import { useTeamLayout } from "./useTeamLayout";

const ZoneOutline = memo(MapPolygon);

interface Props {
  members: TeamMember[];
  statusContext: StatusContext;
  /** The map frames `members` again when this changes. */
  filter: TeamFilter | null;
  controls: ReactNode;
}

export function TeamMap({ members, statusContext, filter, controls }: Props): ReactNode {
  const { t } = useTranslation();
  const { available } = useDevice().map;
  const { width } = useWindowDimensions();
  const { controlsTop, mapStyle, mapInsets } = useTeamLayout();
  const { data: zones = [] } = useActiveZones();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [listedUserIds, setListedUserIds] = useState<Set<string> | null>(null);

  const locatedMembers = members.filter(hasPosition);
  const clusters = region ? clusterMembers(locatedMembers, region, width) : [];
  const focusPositions = listFocusPositions(members, zones);

  const openCluster = useCallback((cluster: Cluster) => {
    if (cluster.length === 1) openPersonDay(cluster[0].userId);
    else if (isSeparable(cluster)) mapRef.current?.showPositions(cluster);
    else setListedUserIds(new Set(cluster.map((member) => member.userId)));
  }, []);

  return (
    <>
      <MapCanvas
        ref={mapRef}
        focusPositions={focusPositions}
        focusKey={[filter, zones.length > 0, focusPositions.length > 0].join()}
        {...mapInsets}
        style={mapStyle}
        onRegionChange={setRegion}
      >
        {zones.map((zone) => (
          <ZoneOutline key={zone.id} vertices={zone.polygon} />
        ))}
        {clusters.map((cluster) => (
          <TeamPin
            key={cluster[0].userId}
            cluster={cluster}
            hasTrackingProblem={cluster.some(
              (member) => listTrackingProblems(member, statusContext.nowMs).length > 0,
            )}
            onPress={openCluster}
          />
        ))}
      </MapCanvas>
      <View style={[styles.controls, { top: controlsTop }]}>
        {controls}
        {available && (
          <View style={styles.recentre}>
            <IconButton
              floating
              icon={Scan}
              accessibilityLabel={t("team.recentre")}
              onPress={() => mapRef.current?.showPositions(focusPositions)}
            />
          </View>
        )}
      </View>
      {listedUserIds && (
        <ClusterSheet
          members={members.filter((member) => listedUserIds.has(member.userId))}
          statusContext={statusContext}
          onClose={() => setListedUserIds(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: 0,
    right: 0,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: "box-none",
  },
  recentre: { alignSelf: "flex-end", marginTop: SPACING.xs },
});
