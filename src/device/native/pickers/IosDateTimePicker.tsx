import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Modal, Pressable, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { DateTimePickerProps } from "@/device/pickers";
import { useTranslation } from "@/locales/useTranslation";
import { applyOpacity, COLORS_BY_SCHEME } from "@/theme/colors";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { LIMITED_FONT_SCALE, TEXT_STYLES } from "@/theme/typography";
import { createStyleHook, useTheme } from "@/theme/useTheme";

import { buildPickerOptions, formatPickedValue } from "./pickerValues";

/** The iOS picker is a plain view, so this sheet supplies the title and the two actions. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { t, languageTag } = useTranslation();
  const insets = useSafeAreaInsets();
  const options = buildPickerOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable style={styles.dismissArea} accessible={false} onPress={onCancel} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }]}>
          <View style={styles.header}>
            <HeaderButton label={t("common.cancel")} onPress={onCancel} />
            <Text role="heading" style={styles.title} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {title}
            </Text>
            <HeaderButton
              label={t("common.done")}
              onPress={() => onConfirm(formatPickedValue(mode, selectedDate))}
            />
          </View>
          <NativeDateTimePicker
            {...options}
            value={selectedDate}
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            locale={languageTag}
            themeVariant={scheme}
            accentColor={colors.accent}
            style={styles.picker}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

function HeaderButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
      onPress={onPress}
    >
      <Text style={styles.buttonLabel} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: applyOpacity(COLORS_BY_SCHEME.dark.background, 0.5) },
  dismissArea: { flex: 1 },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: "row", alignItems: "center", padding: SPACING.sm },
  title: { ...TEXT_STYLES.subheading, flex: 1, textAlign: "center", color: colors.text },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: SPACING.md },
  pressedButton: { opacity: 0.6 },
  buttonLabel: { ...TEXT_STYLES.bodyStrong, color: colors.accent },
  picker: { alignSelf: "center" },
}));
