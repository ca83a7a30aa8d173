import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SHADOW, SPACING } from "@/theme/metrics";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { createStyleHook } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown instead of `label`, which remains the accessible name. */
  icon?: LucideIcon;
}

interface Props<Value> {
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const selected = segment.value === value;
        const color = selected ? "text" : "textMuted";
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={selected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              {segment.icon ? (
                <Icon icon={segment.icon} size={18} color={color} />
              ) : (
                <Text
                  variant="label"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {segment.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOW.raised },
}));
