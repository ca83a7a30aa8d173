import type { ReactNode } from "react";

import { ChoiceRow } from "@/components/ChoiceRow";
import { Sheet } from "@/components/Sheet";
import type { CatalogueItems, CatalogueQuery } from "@/features/catalogue/catalogues";
import { useCatalogueSearch } from "@/features/catalogue/useCatalogueSearch";

import { PickerList } from "./PickerList";
import type { PickableName } from "./pickerRows";

export interface ItemPickerSheetProps<Name extends PickableName> {
  catalogue: Name;
  /** Only active items are listed, unless this sets `active` to undefined. */
  filter?: CatalogueQuery;
  title: string;
  value: string | null;
  /** Adds a first choice, such as "No zone" or "Everyone", that selects null. */
  noneLabel?: string;
  onSelect: (item: CatalogueItems[Name] | null) => void;
  onClose: () => void;
}

/** Picks one person, zone, store or product from the server, then closes. */
export function ItemPickerSheet<Name extends PickableName>({
  catalogue,
  filter,
  title,
  value,
  noneLabel,
  onSelect,
  onClose,
}: ItemPickerSheetProps<Name>): ReactNode {
  const search = useCatalogueSearch(catalogue, { active: true, ...filter });

  function selectItem(item: CatalogueItems[Name] | null): void {
    onClose();
    onSelect(item);
  }

  const noneRow = noneLabel !== undefined && search.searchText === "" && (
    <ChoiceRow
      role="radio"
      label={noneLabel}
      checked={value === null}
      onPress={() => selectItem(null)}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} fullHeight>
      <PickerList
        catalogue={catalogue}
        search={search}
        role="radio"
        isChecked={(id) => id === value}
        onPress={selectItem}
        header={noneRow}
      />
    </Sheet>
  );
}
