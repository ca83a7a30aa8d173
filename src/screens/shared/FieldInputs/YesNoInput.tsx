import type { ReactNode } from "react";

import { ChoiceRow } from "@/components/ChoiceRow";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { AnswerInput } from "@/features/answers/draftValues";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

import { useAnswerInput, useFieldList } from "./useAnswerInput";

export function YesNoInput({ input, label }: { input: AnswerInput; label: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { layout } = useFieldList();
  const { value, setValue } = useAnswerInput(input);

  const choices = [true, false].map((answer) => ({
    label: t(answer ? "answers.yes" : "answers.no"),
    checked: value === answer,
    // A second tap withdraws an optional answer.
    onPress: () => setValue(value === answer && !input.field.requiredField ? null : answer),
  }));

  if (layout === "question" && input.productId === null) {
    return (
      <Column role="radiogroup" aria-label={label} gap="md">
        {choices.map((choice) => (
          <ChoiceRow key={choice.label} role="radio" outlined {...choice} />
        ))}
      </Column>
    );
  }
  return (
    <Row role="radiogroup" aria-label={label} gap="sm">
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={choice.checked}
          onPress={choice.onPress}
          style={[styles.choice, choice.checked && styles.checked]}
        >
          <Text variant="bodyStrong" align="center" color={choice.checked ? "onAccent" : "text"}>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  choice: {
    flexGrow: 1,
    minWidth: 46,
    minHeight: 46,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
