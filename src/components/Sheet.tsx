import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  type BottomSheetProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "@/locales/useTranslation";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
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

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

export function useSheetAppearance(): Pick<
  BottomSheetProps,
  "backgroundStyle" | "handleIndicatorStyle"
> {
  const styles = useStyles();
  return { backgroundStyle: styles.background, handleIndicatorStyle: styles.handle };
}

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, fullHeight = false, children }: Props): ReactNode {
  const styles = useStyles();
  const appearance = useSheetAppearance();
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
      aria-modal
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
      backdropComponent={Backdrop}
      onDismiss={handleDismiss}
      {...appearance}
    >
      {fullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    // Separates a sheet without a backdrop from the dark map.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  handle: { width: 36, backgroundColor: colors.border },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  fullHeight: { flex: 1 },
  header: { marginRight: -SPACING.md, marginBottom: -SPACING.xs },
}));
