import { memo, type ReactNode } from "react";

import { useDevice } from "@/device/Device";
import { useActiveZones } from "@/features/zones/useActiveZones";
import { applyOpacity } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";

/** The organisation's zones, drawn faintly behind what an editor's map is changing. */
export const BackgroundZones = memo(function BackgroundZones({
  excludedZoneId,
}: {
  excludedZoneId?: string;
}): ReactNode {
  const { Polygon } = useDevice().map;
  const { textMuted } = useTheme().colors;
  const zones = useActiveZones().data ?? [];
  return zones
    .filter((zone) => zone.id !== excludedZoneId)
    .map((zone) => (
      <Polygon
        key={zone.id}
        vertices={zone.polygon}
        strokeColor={applyOpacity(textMuted, 0.4)}
        fillColor={applyOpacity(textMuted, 0.07)}
      />
    ));
});
