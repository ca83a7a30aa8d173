import { createContext, type ReactNode, type Ref, use, useImperativeHandle, useRef } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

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
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + SCREEN_MARGIN;

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <AnchoredContent
        style={[styles.content, { paddingBottom }]}
        scrollToOffset={(offset) => scrollViewRef.current?.scrollTo({ y: offset })}
      >
        {children}
      </AnchoredContent>
    </ScrollView>
  );
}

interface AnchoredContentProps {
  style: StyleProp<ViewStyle>;
  scrollToOffset: (offset: number) => void;
  children: ReactNode;
}

/** Content that starts at the top of a scrolling view and may contain a `ScrollAnchor`. */
export function AnchoredContent({
  style,
  scrollToOffset,
  children,
}: AnchoredContentProps): ReactNode {
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollToOffset(Math.max(0, top - SPACING.md));
    });
  }

  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </View>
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
