import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useTheme } from "@/theme/useTheme";

import { ListRow } from "./ListRow";

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          thumbColor={colors.onInverse}
        />
      }
    />
  );
}
