import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Insets } from "@/lib/mapRegion";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SHADOW, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Row } from "./Layout";

interface Props {
  /** A `MapCanvas` with the props from `useMapScreenInsets`. */
  map: ReactNode;
  /** Floating buttons along the top edge, starting with a `BackButton`. */
  controls: ReactNode;
  /** The primary action, which stays visible while the panel scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** Returns the part of the map that the status bar, the controls and the panel cover. */
export function useMapScreenInsets(): { padding: Partial<Insets>; bottomInset: number } {
  return {
    padding: { top: useSafeAreaInsets().top + MIN_TOUCH_SIZE + SPACING.lg, bottom: SPACING.xxl },
    bottomInset: RADIUS.sheet,
  };
}

/** The frame of a screen that is a map with a panel beneath it. */
export function MapScreen({ map, controls, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const controlsTop = insets.top + SPACING.sm;
  const footerPadding = Math.max(insets.bottom, SPACING.md);
  const minMapHeight = controlsTop + MIN_TOUCH_SIZE + SPACING.sm + RADIUS.sheet;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.md - footerPadding}
      style={styles.screen}
    >
      <View style={[styles.map, { minHeight: minMapHeight }]}>{map}</View>
      <Row justify="space-between" style={[styles.controls, { top: controlsTop }]}>
        {controls}
      </Row>
      <View style={styles.panel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.block}
        >
          {children}
        </ScrollView>
        <View style={[styles.block, { paddingBottom: footerPadding }]}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flex: 1, marginBottom: -RADIUS.sheet },
  controls: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: "box-none",
  },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.xl,
    // In the dark theme, the map is as dark as the panel and a shadow does not show.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    marginHorizontal: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  block: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
}));
