import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "@/locales/useTranslation";
import { COLORS_BY_SCHEME } from "@/theme/colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { ColorSchemeContext } from "@/theme/useTheme";

import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A frame for images, dark in either colour scheme. It is open while its screen is focused. */
export function FullScreenModal({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const screenFocused = useIsFocused();
  return (
    <Modal
      visible={screenFocused}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        {/* On Android a modal is a window of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <IconButton icon={X} accessibilityLabel={t("common.close")} onPress={onClose} />
            <Text
              role="heading"
              variant="subheading"
              align="center"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
          </Row>
          {children}
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: COLORS_BY_SCHEME.dark.background },
  header: { minHeight: 56, paddingHorizontal: SPACING.sm },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
