import { type ReactNode, useState } from "react";

import { SelectField, type SelectFieldProps } from "@/components/SelectField";
import type { CatalogueItems } from "@/features/catalogue/catalogues";
import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import { useTranslation } from "@/locales/useTranslation";

import { ItemPickerSheet, type ItemPickerSheetProps } from "./ItemPickerSheet";
import { describeItemName, type PickableName } from "./pickerRows";

type Props = Pick<SelectFieldProps, "label" | "placeholder" | "hint" | "error"> &
  Pick<ItemPickerSheetProps<PickableName>, "catalogue" | "filter" | "value" | "noneLabel"> & {
    onChange: (id: string | null) => void;
  };

/** A form field whose value is the id of a person, zone, store or product. */
export function ItemPickerField({
  catalogue,
  filter,
  value,
  noneLabel,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const [pickedItem, setPickedItem] = useState<CatalogueItems[PickableName] | null>(null);
  const query = useItemsByIds(catalogue, value && value !== pickedItem?.id ? [value] : []);

  function describeValue(): string | undefined {
    if (!value) return noneLabel;
    const item = value === pickedItem?.id ? pickedItem : query.data?.get(value);
    if (!item) return t(query.isError ? "common.loadFailed" : "common.loading");
    return describeItemName(item, t);
  }

  return (
    <>
      <SelectField valueText={describeValue()} onPress={() => setSheetOpen(true)} {...fieldProps} />
      {sheetOpen && (
        <ItemPickerSheet
          catalogue={catalogue}
          filter={filter}
          title={fieldProps.label}
          value={value}
          noneLabel={noneLabel}
          onSelect={(item) => {
            setPickedItem(item);
            onChange(item?.id ?? null);
          }}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
