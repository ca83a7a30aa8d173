import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { CARD_PADDING, RADIUS, SCREEN_MARGIN, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Divider } from "./Divider";
import { Section } from "./Section";
import { useBottomInset } from "./useBottomInset";
import { type RefreshHandler, useRefreshControl } from "./useRefreshControl";

export interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Consecutive items with the same title share one captioned card. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** The list returns to its top when this changes, such as for a new search. */
  scrollResetKey?: unknown;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
}

/** The scrolling body of a screen whose rows are virtualised and drawn as one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  getSectionTitle,
  header,
  footer,
  empty,
  scrollResetKey,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + SPACING.sm;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function isInSameSection(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getSectionTitle?.(neighbor) === getSectionTitle?.(item);
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => {
        const first = !isInSameSection(item, items[index - 1]);
        const last = !isInSameSection(item, items[index + 1]);
        return (
          <View style={last && styles.sectionEnd}>
            {first && getSectionTitle && <Section title={getSectionTitle(item)} />}
            <CardCell first={first} last={last}>
              {renderRow(item, index)}
            </CardCell>
          </View>
        );
      }}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={<>{empty}</>}
      ListFooterComponent={<View style={[styles.block, { paddingBottom }]}>{footer}</View>}
      contentContainerStyle={styles.content}
      // Anchoring would keep an old row on screen when a filter or the sort order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

interface CardCellProps {
  first: boolean;
  last: boolean;
  divided?: boolean;
  children: ReactNode;
}

/** One row's slice of a card. */
export function CardCell({ first, last, divided = true, children }: CardCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, first && styles.firstCell, last && styles.lastCell]}>
      {/* At the top, because FlashList may let a row cover the last pixel of the one above. */}
      {divided && !first && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  block: { gap: SPACING.md, paddingBottom: SPACING.md },
  sectionEnd: { paddingBottom: SPACING.md },
  cell: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
