import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { Column, Row } from "@/components/Layout";
import { TextField } from "@/components/TextField";
import { countReasonCharacters, MAX_REASON_LENGTH } from "@/features/visits/checkInRules";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

export interface ReasonValues {
  reason: string;
}

interface Props {
  control: Control<ReasonValues>;
  quickReasons: string[];
  minLength?: number;
}

export function ReasonField({ control, quickReasons, minLength = 1 }: Props): ReactNode {
  const { t } = useTranslation();

  function validateReason(reason: string): string | undefined {
    const characterCount = countReasonCharacters(reason);
    if (characterCount === 0) return t("visit.reason.required");
    return characterCount < minLength ? t("visit.reason.tooShort", { minLength }) : undefined;
  }

  const { field, fieldState } = useController({
    control,
    name: "reason",
    rules: { validate: validateReason },
  });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Column gap="sm">
      <Row wrap style={styles.chips}>
        {quickReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
      <TextField
        ref={ref}
        label={t("visit.reason.label")}
        labelHidden
        placeholder={t("visit.reason.placeholder")}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
      />
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACING.sm, marginTop: -SPACING.xs } });
