import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";

import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  /** Shown under the subtitle, such as a row of badges. */
  footer?: ReactNode;
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  footer,
  leading,
  value,
  trailing,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <Column fill gap="xxs">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {footer}
      </Column>
      {value ? (
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing || (onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: 10,
  },
  value: { maxWidth: "45%" },
});
