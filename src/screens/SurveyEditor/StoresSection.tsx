import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

import { ScrollAnchor } from "@/components/ScrollContent";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import type { SurveyForm } from "@/features/formBuilder/useSurveyForm";
import { useTranslation } from "@/locales/useTranslation";
import { MultiItemPickerField } from "@/screens/shared/Pickers/MultiItemPickerField";

const SCOPES = ["all", "chosen"] as const;

export function StoresSection({ form }: { form: SurveyForm }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: "storeIds",
    rules: {
      validate: (ids) => ids === null || ids.length > 0 || t("formBuilder.stores.required"),
    },
  });
  const { ref, value: storeIds, onChange } = field;
  // Restores the selection after a switch to all stores and back.
  const [chosenIds, setChosenIds] = useState(storeIds ?? []);

  return (
    <>
      <ScrollAnchor ref={ref}>
        <Text variant="label">{t("formBuilder.stores.scope")}</Text>
        <SegmentedControl
          segments={SCOPES.map((value) => ({ value, label: t(`formBuilder.stores.${value}`) }))}
          value={storeIds === null ? "all" : "chosen"}
          onChange={(scope) => onChange(scope === "all" ? null : chosenIds)}
        />
      </ScrollAnchor>
      {storeIds !== null && (
        <MultiItemPickerField
          catalogue="stores"
          label={t("manage.catalogues.stores")}
          placeholder={t("formBuilder.stores.choose")}
          values={storeIds}
          onChange={(ids) => {
            setChosenIds(ids);
            onChange(ids);
          }}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
