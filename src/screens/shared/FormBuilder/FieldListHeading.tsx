import ListPlus from "lucide-react-native/icons/list-plus";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { FieldError } from "@/components/FieldError";
import { ScrollAnchor } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import type { FieldDraft } from "@/features/formBuilder/fieldDrafts";
import { describeFieldProblem, isValidField } from "@/features/formBuilder/fieldProblems";
import type { BuilderCatalogue, BuilderValues } from "@/features/formBuilder/useFieldDrafts";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { EmptyListCard } from "../Catalogue/EmptyListCard";

interface Props {
  catalogue: BuilderCatalogue;
  onEditField: (field: FieldDraft) => void;
}

/** Validates the list of fields on save, and names the first invalid one. */
export function FieldListHeading({ catalogue, onEditField }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BuilderValues, "fields">({
    name: "fields",
    rules: {
      required: t(`formBuilder.${catalogue}.fieldsRequired`),
      validate: (drafts) => drafts.every(isValidField),
    },
  });
  const { ref, value: fields } = field;
  const invalidField = fields.find((draft) => !isValidField(draft));
  const title = joinDetails([
    t(`formBuilder.${catalogue}.fields`),
    fields.length > 1 && t("common.reorder.hint"),
  ]);

  return (
    <ScrollAnchor ref={ref}>
      <Section title={title}>
        {fields.length === 0 && (
          <>
            <EmptyListCard icon={ListPlus} message={t(`formBuilder.${catalogue}.noFields`)} />
            <FieldError message={fieldState.error?.message} />
          </>
        )}
        {fieldState.invalid && invalidField && (
          <View style={styles.banner}>
            <Banner
              tone="danger"
              title={t(`formBuilder.${catalogue}.invalidField`, {
                number: fields.indexOf(invalidField) + 1,
              })}
              message={describeFieldProblem(invalidField, t)}
              action={{
                label: t("formBuilder.correctField"),
                onPress: () => onEditField(invalidField),
              }}
            />
          </View>
        )}
      </Section>
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
