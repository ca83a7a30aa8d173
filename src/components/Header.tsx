import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useTranslation } from "@/locales/useTranslation";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/theme/metrics";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** Returns to the previous screen, or to the start when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton({
  kind = "back",
  floating,
}: {
  kind?: "back" | "close";
  floating?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={kind === "back" ? ChevronLeft : X}
      accessibilityLabel={t(`common.${kind}`)}
      floating={floating}
      onPress={navigateBack}
    />
  );
}

/** The large title of a tab's root screen. */
export function TabHeader({
  title,
  caption,
  trailing,
}: HeaderProps & { caption?: string }): ReactNode {
  return (
    <Row gap="md" style={styles.tabHeader}>
      <Column fill>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

/** The centred title and back button of a pushed screen. */
export function StackHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.stackHeader}>
      <Row style={styles.side}>
        <BackButton />
      </Row>
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <Row justify="flex-end" style={[styles.side, styles.trailingSide]}>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 56, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  stackHeader: { minHeight: 56, paddingHorizontal: SPACING.sm },
  stackTitle: { flexShrink: 1 },
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE + SPACING.sm },
  trailingSide: { paddingRight: SPACING.sm },
});
