import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";

import { foldText } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

import { Button } from "./Button";
import { ChoiceRow } from "./ChoiceRow";
import { Column } from "./Layout";
import { NoMatchesState } from "./NoMatchesState";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";

export const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  onClose: () => void;
}

/** Picks one of `options`, then closes. A long list gets a search field. */
export function OptionSheet<Value extends string | null>({
  value,
  onSelect,
  ...props
}: Props<Value> & { value: Value; onSelect: (value: Value) => void }): ReactNode {
  function selectValue(pressedValue: Value): void {
    props.onClose();
    onSelect(pressedValue);
  }
  return <ChoiceSheet role="radio" checkedValues={[value]} onPress={selectValue} {...props} />;
}

/** Picks any number of `options`, and stays open until the user is done. */
export function MultiOptionSheet<Value extends string>({
  values,
  onChange,
  ...props
}: Props<Value> & { values: Value[]; onChange: (values: Value[]) => void }): ReactNode {
  const { t } = useTranslation();
  function toggleValue(pressedValue: Value): void {
    const otherValues = values.filter((value) => value !== pressedValue);
    onChange(values.includes(pressedValue) ? otherValues : [...values, pressedValue]);
  }
  return (
    <ChoiceSheet
      role="checkbox"
      checkedValues={values}
      onPress={toggleValue}
      footer={<Button label={t("common.done")} onPress={props.onClose} />}
      {...props}
    />
  );
}

interface ChoiceSheetProps<Value> extends Props<Value> {
  role: "radio" | "checkbox";
  checkedValues: Value[];
  onPress: (value: Value) => void;
  footer?: ReactNode;
}

function ChoiceSheet<Value extends string | null>({
  title,
  options,
  role,
  checkedValues,
  onPress,
  onClose,
  footer,
}: ChoiceSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <ChoiceRow
        key={String(option.value)}
        role={role}
        label={option.label}
        description={option.description}
        checked={checkedValues.includes(option.value)}
        onPress={() => onPress(option.value)}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Column role={role === "radio" ? "radiogroup" : "group"}>
          {options.map(renderOption)}
        </Column>
        {footer}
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
      {footer}
    </Sheet>
  );
}
