import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { useTranslation } from "@/locales/useTranslation";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { TextInput } from "./TextInput";

const MAX_QUERY_LENGTH = 100;

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChangeText, placeholder, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.frame}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t("common.search")}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoFocus={autoFocus}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && (
        <IconButton
          icon={X}
          color="textMuted"
          accessibilityLabel={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    minHeight: 48,
    paddingLeft: 14,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
