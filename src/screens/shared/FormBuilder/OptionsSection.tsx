import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { MAX_LENGTH } from "@/features/catalogue/fieldRules";
import type { FieldDraft } from "@/features/formBuilder/fieldDrafts";
import { buildDraftRules, FIELD_LIMITS } from "@/features/formBuilder/fieldProblems";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

type Props = Pick<UseFormReturn<FieldDraft>, "control" | "setFocus">;

export function OptionsSection({ control, setFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields: options, append, remove, swap } = useFieldArray({ control, name: "options" });
  const canAddOption = options.length < FIELD_LIMITS.optionCount;

  function focusNextOption(index: number): void {
    if (index + 1 < options.length) setFocus(`options.${index + 1}.text`);
    else if (canAddOption) append({ text: "" });
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t("formBuilder.options.title")}</Text>
      {options.map((option, index) => (
        <Row key={option.id} align="flex-start">
          <Column fill>
            <FormTextField
              control={control}
              name={`options.${index}.text`}
              rules={{ ...buildDraftRules(`options.${index}.text`, t), deps: "options" }}
              label={t("formBuilder.options.label", { number: index + 1 })}
              labelHidden
              placeholder={t("formBuilder.options.label", { number: index + 1 })}
              maxLength={MAX_LENGTH.name}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => focusNextOption(index)}
            />
          </Column>
          <Row style={styles.actions}>
            <IconButton
              icon={ArrowUp}
              accessibilityLabel={t("formBuilder.options.moveUp", { number: index + 1 })}
              disabled={index === 0}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon={X}
              accessibilityLabel={t("formBuilder.options.remove", { number: index + 1 })}
              disabled={options.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
        </Row>
      ))}
      <Row>
        <Button
          variant="link"
          compact
          icon={Plus}
          label={t("formBuilder.options.add")}
          disabled={!canAddOption}
          onPress={() => append({ text: "" })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.xxs, marginLeft: SPACING.xs } });
