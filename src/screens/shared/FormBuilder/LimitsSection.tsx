import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import { Column, Row } from "@/components/Layout";
import type { FieldDraft } from "@/features/formBuilder/fieldDrafts";
import { buildDraftRules } from "@/features/formBuilder/fieldProblems";
import { useTranslation } from "@/locales/useTranslation";

import { SIGNED_NUMBER_KEYBOARD } from "../FieldInputs/TextInputs";

const LIMIT_NAMES = ["min", "max"] as const;

export function LimitsSection({ control }: { control: Control<FieldDraft> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      {LIMIT_NAMES.map((name) => (
        <Column key={name} fill>
          <FormTextField
            control={control}
            name={name}
            rules={{ ...buildDraftRules(name, t), deps: "max" }}
            label={t(`formBuilder.field.${name}`)}
            placeholder={t("formBuilder.field.noLimit")}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
          />
        </Column>
      ))}
    </Row>
  );
}
