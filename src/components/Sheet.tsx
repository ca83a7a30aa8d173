import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "@/locales/useTranslation";
import { SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { SheetBackdrop, SheetBackground, SheetHandle, SheetModalContainer } from "./SheetParts";
import { Text } from "./Text";
import { InsideSheetContext } from "./TextInput";
import { useBackHandler } from "./useBackHandler";
import { usePortalContent } from "./usePortalContent";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];

interface Props {
  title: string;
  onClose: () => void;
  /** For children that scroll themselves. Otherwise the sheet fits and scrolls its content. */
  fullHeight?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet that is open for as long as it is mounted and its screen is focused. */
export function Sheet(props: Props): ReactNode {
  // Sheets are drawn above the navigator, and would cover a screen that a notification opens.
  return useIsFocused() && <PresentedSheet {...props} />;
}

function PresentedSheet({ title, onClose, fullHeight = false, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const body = usePortalContent(children);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useBackHandler(onClose);

  function handleDismiss(): void {
    // The closing animation outlives an unmounted sheet, by when another one may be open.
    if (modalRef.current) onClose();
  }

  const content = (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        fullHeight && styles.fullHeight,
        { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <Row style={styles.header}>
        <Column fill>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <IconButton
          icon={X}
          color="textMuted"
          accessibilityLabel={t("common.close")}
          onPress={onClose}
        />
      </Row>
      <InsideSheetContext value>{body}</InsideSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default would merge the whole sheet into one element for screen readers.
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!fullHeight}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + SPACING.md}
      keyboardBehavior={fullHeight ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      containerComponent={SheetModalContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {fullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  fullHeight: { flex: 1 },
  header: { marginRight: -SPACING.md, marginBottom: -SPACING.xs },
});
