import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useCallback } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import FlashMessage, { type MessageComponentProps, showMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDevice } from "@/device/Device";
import { RADIUS, SCREEN_MARGIN, SHADOW, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

const DURATION_MS = { success: 2200, error: 5000 };

type ShowNotice = (kind: "success" | "error", title: string, message?: string) => void;

/** Returns a function that shows a brief notice, announces it and plays the matching haptic. */
export function useNotice(): ShowNotice {
  const { system } = useDevice();
  return useCallback(
    (kind, title, message) => {
      system.playHaptic(kind);
      AccessibilityInfo.announceForAccessibility(title);
      showMessage({
        type: kind === "success" ? "success" : "danger",
        message: title,
        description: message,
        duration: DURATION_MS[kind],
      });
    },
    [system],
  );
}

function NoticeCard({ message }: MessageComponentProps): ReactNode {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACING.xs;
  const succeeded = message.type === "success";
  return (
    <Row gap="sm" style={[styles.card, { marginTop }]}>
      <Icon icon={succeeded ? CircleCheck : CircleAlert} color={succeeded ? "success" : "danger"} />
      <Column style={styles.texts}>
        <Text variant="bodyStrong">{message.message}</Text>
        {message.description ? (
          <Text variant="caption" color="textSecondary">
            {message.description}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function NoticeHost(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <FlashMessage position="top" MessageComponent={NoticeCard} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The library's full-width container would otherwise intercept taps on the header beneath it.
  host: { pointerEvents: "none" },
  card: {
    alignSelf: "center",
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOW.floating,
  },
  texts: { flexShrink: 1 },
}));
