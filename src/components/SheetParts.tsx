import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

// Screen readers announce the library's default parts, in English, as controls that do nothing.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the screens. */
export function SheetModalContainer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { pointerEvents: "box-none" },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    // Separates a sheet without a backdrop from the dark map.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  handle: { alignItems: "center", padding: 10 },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
