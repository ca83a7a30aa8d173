import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

import { useDevice } from "@/device/Device";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS, SCREEN_MARGIN, SHADOW, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { CardCell } from "../CardList";
import { AnchoredContent } from "../ScrollContent";
import { listMoves, moveItem } from "./moves";
import { ReorderableRow } from "./ReorderableRow";
import type { RowAction } from "./RowActionSheet";

const MOVE_ICONS = { up: ArrowUp, down: ArrowDown, start: ArrowUpToLine, end: ArrowDownToLine };
/** A held row sticks unless the drag activates early. Otherwise the scroll must activate first. */
const ACTIVATION_DISTANCE = { dragging: 5, idle: 20 };
/** The new order is reported only when this spring ends, which must precede a tap on Save. */
const DROP_SPRING = { stiffness: 400, energyThreshold: 1e-3 };

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  getName: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Offered between the moves and Remove. */
  getExtraActions?: (item: Item) => RowAction[];
  onPressItem?: (item: Item) => void;
  onReorder: (items: Item[]) => void;
  onRemove: (item: Item) => unknown;
  /** Scrolls with the rows. */
  header: ReactNode;
  footer: ReactNode;
}

/**
 * The scrolling body of a screen whose rows are reordered by dragging. Each row also offers its
 * moves in a sheet and as screen reader actions.
 */
export function ReorderableList<Item>({
  items,
  getKey,
  getName,
  renderRow,
  getExtraActions = () => [],
  onPressItem,
  onReorder,
  onRemove,
  header,
  footer,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { system } = useDevice();
  const listRef = useRef<FlatList<Item>>(null);
  const [dragging, setDragging] = useState(false);

  function applyMove(index: number, targetIndex: number): void {
    if (index === targetIndex) return;
    onReorder(moveItem(items, index, targetIndex));
    AccessibilityInfo.announceForAccessibility(
      t("common.reorder.moved", { position: targetIndex + 1, total: items.length }),
    );
  }

  function listActions(item: Item, index: number): RowAction[] {
    return [
      ...listMoves(index, items.length).map(({ name, targetIndex }) => ({
        label: t(`common.reorder.${name}`),
        icon: MOVE_ICONS[name],
        onPress: () => applyMove(index, targetIndex),
      })),
      ...getExtraActions(item),
      {
        label: t("common.reorder.remove"),
        icon: Trash,
        destructive: true,
        onPress: () => onRemove(item),
      },
    ];
  }

  function renderItem({ item, getIndex, drag, isActive }: RenderItemParams<Item>): ReactNode {
    const index = getIndex() ?? 0;
    return (
      <View style={[styles.cell, isActive && styles.draggedCell]}>
        <CardCell first={index === 0} last={index === items.length - 1}>
          <ReorderableRow
            name={getName(item)}
            actions={listActions(item, index)}
            onPress={onPressItem && (() => onPressItem(item))}
            onDragStart={drag}
          >
            {renderRow(item, index)}
          </ReorderableRow>
        </CardCell>
      </View>
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      activationDistance={dragging ? ACTIVATION_DISTANCE.dragging : ACTIVATION_DISTANCE.idle}
      animationConfig={DROP_SPRING}
      onDragBegin={() => {
        setDragging(true);
        system.playHaptic("selection");
      }}
      onDragEnd={({ from, to }) => {
        setDragging(false);
        applyMove(from, to);
      }}
      ListHeaderComponent={
        <AnchoredContent
          style={styles.header}
          scrollToOffset={(offset) => listRef.current?.scrollToOffset({ offset })}
        >
          {header}
        </AnchoredContent>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      containerStyle={styles.fill}
      style={styles.fill}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  cell: { marginHorizontal: SCREEN_MARGIN },
  draggedCell: {
    borderRadius: RADIUS.card,
    overflow: "hidden",
    boxShadow: `0 0 0 1px ${colors.accent}, ${SHADOW.floating}`,
    transform: [{ scale: 1.03 }],
  },
  footer: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.md },
}));
