import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Touchable } from "../Touchable";
import { type RowAction, RowActionSheet } from "./RowActionSheet";

const DRAG_DELAY_MS = 300;

interface Props {
  name: string;
  actions: RowAction[];
  /** Without it, a tap opens the actions. */
  onPress?: () => void;
  onDragStart: () => void;
  children: ReactNode;
}

export function ReorderableRow({
  name,
  actions,
  onPress,
  onDragStart,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const openSheet = (): void => setSheetOpen(true);
  const dragProps = { delayLongPress: DRAG_DELAY_MS, onLongPress: onDragStart };

  return (
    <Row align="stretch">
      <Touchable
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress ?? openSheet}
        style={styles.content}
        {...dragProps}
      >
        {children}
      </Touchable>
      <Touchable
        aria-label={t("common.reorder.actions", { name })}
        onPress={openSheet}
        style={styles.handle}
        {...dragProps}
      >
        <Icon icon={onPress ? EllipsisVertical : GripVertical} color="textMuted" />
      </Touchable>
      {sheetOpen && (
        <RowActionSheet title={name} actions={actions} onClose={() => setSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  handle: { alignItems: "center", marginRight: -SPACING.md },
});
