import {
  createContext,
  type ReactNode,
  type Ref,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { useBottomInset } from "./useBottomInset";
import { type RefreshHandler, useRefreshControl } from "./useRefreshControl";

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface Props {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScrollContent({ onRefresh, children }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + SCREEN_MARGIN;

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.md) });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

interface ScrollAnchorProps {
  ref: Ref<{ focus(): void }>;
  children: ReactNode;
}

/**
 * Scrolls its children into view on `focus()`. Give it the `field.ref` of a control that is not a
 * text input, and react-hook-form reveals that control when it is the first invalid one.
 */
export function ScrollAnchor({ ref, children }: ScrollAnchorProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} collapsable={false} style={styles.anchor}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  anchor: { gap: 6 },
});
