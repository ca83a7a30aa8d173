import Eye from "lucide-react-native/icons/eye";
import { type ReactNode, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useNotice } from "@/components/Notice";
import { ScrollContent } from "@/components/ScrollContent";
import { useDevice } from "@/device/Device";
import { AnswerEditor } from "@/features/answers/AnswerEditor";
import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import { toFormField } from "@/features/formBuilder/fieldDrafts";
import { isValidField } from "@/features/formBuilder/fieldProblems";
import type { BuilderCatalogue, BuilderValues } from "@/features/formBuilder/useFieldDrafts";
import { useTranslation } from "@/locales/useTranslation";

import { FormSkeleton } from "../Catalogue/FormSkeleton";
import { FieldList } from "../FieldInputs/FieldList";
import { QueryFallback } from "../QueryStates";

/** Shows the valid fields, saved or not, with the inputs and the validation that a worker gets. */
export function FormPreview({ catalogue }: { catalogue: BuilderCatalogue }): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const showNotice = useNotice();
  const [editor] = useState(() => new AnswerEditor(system.getThousandsSeparator()));
  const drafts = useWatch<BuilderValues, "fields">({ name: "fields" });
  const fields = useMemo(() => drafts.filter(isValidField).map(toFormField), [drafts]);
  const productsQuery = useItemsByIds(
    "products",
    fields.flatMap((field) => field.productIds),
  );

  function checkAnswers(): void {
    if (editor.validateFields(fields)) showNotice("success", t("formBuilder.preview.valid"));
  }

  if (fields.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Eye}
          title={t("formBuilder.preview.empty")}
          message={t(`formBuilder.${catalogue}.fieldsRequired`)}
        />
      </ScrollContent>
    );
  }
  if (!productsQuery.data) {
    return (
      <ScrollContent>
        <QueryFallback query={productsQuery} skeleton={<FormSkeleton />} />
      </ScrollContent>
    );
  }
  return (
    <FieldList
      fields={fields}
      products={[...productsQuery.data.values()]}
      editor={editor}
      header={
        <Banner
          tone="accent"
          icon={Eye}
          title={t("formBuilder.preview.title")}
          message={t(`formBuilder.${catalogue}.previewMessage`)}
        />
      }
      footer={
        <Button variant="secondary" label={t("formBuilder.preview.check")} onPress={checkAnswers} />
      }
    />
  );
}
