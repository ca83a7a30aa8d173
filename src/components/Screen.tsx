import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Column } from "./Layout";
import { useBottomInset } from "./useBottomInset";

interface Props {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Controls that stay under the header while the content scrolls, such as a search field. */
  toolbar?: ReactNode;
  /** The primary action, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: background, safe areas and keyboard avoidance. */
export function Screen({ header, toolbar, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const footerPadding = Math.max(useBottomInset(), SPACING.md);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may also cover the padding reserved for it.
      keyboardVerticalOffset={footer ? SPACING.md - footerPadding : 0}
      style={[styles.screen, { paddingTop: top }]}
    >
      {header}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <Column fill>{children}</Column>
      {footer && <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
