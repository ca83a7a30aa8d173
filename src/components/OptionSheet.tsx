import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";

import { foldText } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

import { ChoiceRow } from "./ChoiceRow";
import { Column } from "./Layout";
import { NoMatchesState } from "./NoMatchesState";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of `options`, then closes. A long list gets a search field. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <ChoiceRow
        key={String(option.value)}
        role="radio"
        label={option.label}
        description={option.description}
        checked={option.value === value}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Column role="radiogroup">{options.map(renderOption)}</Column>
      </Sheet>
    );
  }

  const foldedQuery = foldText(query.trim());
  return (
    <Sheet title={title} onClose={onClose} fullHeight>
      <SearchField value={query} onChangeText={setQuery} placeholder={t("common.search")} />
      <BottomSheetFlatList
        data={options.filter((option) => foldText(option.label).includes(foldedQuery))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<NoMatchesState />}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
