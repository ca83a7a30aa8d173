import { type ReactNode, useState } from "react";

import { SelectField, type SelectFieldProps } from "@/components/SelectField";
import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

import { MultiItemPickerSheet } from "./MultiItemPickerSheet";

const NAMED_ITEM_COUNT = 3;

interface Props extends Pick<SelectFieldProps, "label" | "placeholder" | "error"> {
  catalogue: "stores" | "products";
  values: string[];
  onChange: (ids: string[]) => void;
}

/** A form field whose value is a list of store or product ids. It names the first few. */
export function MultiItemPickerField({
  catalogue,
  values,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [sheetOpen, setSheetOpen] = useState(false);
  const namedIds = values.slice(0, NAMED_ITEM_COUNT);
  const itemsById = useItemsByIds(catalogue, namedIds).data;
  const names = namedIds.map((id) => itemsById?.get(id)?.name);
  const countText = t("manage.picker.selectedCount", { number: formatNumber(values.length) });

  return (
    <>
      <SelectField
        valueText={values.length > 0 ? countText : undefined}
        hint={joinDetails([...names, values.length > NAMED_ITEM_COUNT && "…"])}
        onPress={() => setSheetOpen(true)}
        {...fieldProps}
      />
      {sheetOpen && (
        <MultiItemPickerSheet
          catalogue={catalogue}
          title={fieldProps.label}
          values={values}
          onChange={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
