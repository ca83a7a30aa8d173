import type { ReactNode } from "react";

import { FieldError } from "@/components/FieldError";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { describeRange } from "@/features/answers/fieldTexts";
import { type FieldDraft, toFormField } from "@/features/formBuilder/fieldDrafts";
import { describeFieldProblem } from "@/features/formBuilder/fieldProblems";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

import { FIELD_TYPE_ICONS } from "./fieldTypes";

export function FieldRow({ draft, name }: { draft: FieldDraft; name: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const field = toFormField(draft);
  const { type, options, productIds } = field;
  const problem = describeFieldProblem(draft, t);
  return (
    <ListRow
      leading={<IconTile icon={FIELD_TYPE_ICONS[type]} tone={problem ? "danger" : "accent"} />}
      title={name}
      subtitle={joinDetails([
        t(`formBuilder.types.${type}.name`),
        options.length > 0 && t("formBuilder.options.count", { count: options.length }),
        productIds.length > 0 && t("formBuilder.products.count", { count: productIds.length }),
        describeRange(field, t, formatter),
        field.requiredField && t("common.required"),
      ])}
      footer={<FieldError message={problem} />}
    />
  );
}
