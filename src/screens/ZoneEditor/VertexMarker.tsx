import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useDevice } from "@/device/Device";
import type { PolygonDraft } from "@/features/zoneEditor/usePolygonDraft";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

interface Props {
  index: number;
  position: Position;
  draft: PolygonDraft;
}

export function VertexMarker({ index, position, draft }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  const selected = index === draft.selectedIndex;
  // A native marker takes a new snapshot whenever its content element changes.
  const handle = useMemo(
    () => (
      <View style={styles.target}>
        <View style={[styles.handle, selected && styles.selectedHandle]} />
      </View>
    ),
    [styles, selected],
  );

  return (
    <Marker
      position={position}
      accessibilityLabel={t("zones.point", { number: index + 1 })}
      onPress={() => draft.selectVertex(selected ? null : index)}
      onDragEnd={(droppedPosition) => draft.moveVertex(index, droppedPosition)}
    >
      {handle}
    </Marker>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { width: 34, height: 34, alignItems: "center", justifyContent: "center" },
  handle: {
    width: 24,
    height: 24,
    borderWidth: 4,
    borderColor: colors.accent,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedHandle: {
    width: 32,
    height: 32,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
