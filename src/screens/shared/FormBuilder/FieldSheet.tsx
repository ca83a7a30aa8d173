import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { type FieldDraft, hasLimits, hasOptions } from "@/features/formBuilder/fieldDrafts";
import { isValidField } from "@/features/formBuilder/fieldProblems";
import type { BuilderCatalogue } from "@/features/formBuilder/useFieldDrafts";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { FieldPreview } from "./FieldPreview";
import { LabelSection } from "./LabelSection";
import { LimitsSection } from "./LimitsSection";
import { OptionsSection } from "./OptionsSection";
import { ProductsSection } from "./ProductsSection";
import { RequirementSection } from "./RequirementSection";

interface Props {
  catalogue: BuilderCatalogue;
  field: FieldDraft;
  /** Receives null when the sheet is dismissed without a change. */
  onFinish: (field: FieldDraft | null) => void;
}

export function FieldSheet({ catalogue, field, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, setFocus } = useForm({ defaultValues: field });
  const { isDirty } = useFormState({ control });
  const draft = useWatch({ control, compute: (values: FieldDraft) => values });

  // A swipe cannot be intercepted by a confirmation, so dismissing keeps what was typed.
  function dismissSheet(): void {
    onFinish(isDirty ? getValues() : null);
  }

  return (
    <Sheet title={t(`formBuilder.${catalogue}.fieldTitle`)} onClose={dismissSheet} fullHeight>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <LabelSection catalogue={catalogue} control={control} />
        {hasOptions(draft) && <OptionsSection control={control} setFocus={setFocus} />}
        {draft.type === "product_list" && <ProductsSection control={control} />}
        {hasLimits(draft) && <LimitsSection control={control} />}
        <RequirementSection control={control} />
        {isValidField(draft) && (
          // The key discards a trial answer that was given for another type.
          <FieldPreview key={`${draft.type}/${draft.productValueType}`} draft={draft} />
        )}
      </BottomSheetScrollView>
      <Button label={t("common.done")} onPress={handleSubmit(onFinish)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The focus ring of an input is drawn outside its frame, and would be clipped.
  scrollView: { marginHorizontal: -SPACING.xxs },
  content: { gap: SPACING.lg, padding: SPACING.xxs },
});
