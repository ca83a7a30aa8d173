import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { useTheme } from "@/theme/useTheme";

import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the native switch alone is too small a target. */
export function SwitchRow({ title, subtitle, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              onValueChange={onChange}
              trackColor={{ false: colors.inputBorder, true: colors.accent }}
              thumbColor={colors.onInverse}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: "none" } });
