import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { ChoiceRow } from "@/components/ChoiceRow";
import { Column } from "@/components/Layout";
import {
  MAX_OPTION_COUNT_WITHOUT_SEARCH,
  MultiOptionSheet,
  OptionSheet,
} from "@/components/OptionSheet";
import type { AnswerInput } from "@/features/answers/draftValues";
import { useTranslation } from "@/locales/useTranslation";

import { useAnswerInput, useFieldList } from "./useAnswerInput";

/** A single or multiple choice. Of a long list it shows the chosen options, and a search sheet. */
export function ChoiceInput({ input }: { input: AnswerInput }): ReactNode {
  const { t } = useTranslation();
  const outlined = useFieldList().layout === "question";
  const { value, setValue } = useAnswerInput(input);
  const [sheetOpen, setSheetOpen] = useState(false);

  const { label, options, requiredField, type } = input.field;
  const multiple = type === "multiple_choice";
  const searchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const chosenOptions = options.filter((option) =>
    Array.isArray(value) ? value.includes(option) : value === option,
  );

  function setChosenOptions(newOptions: string[]): void {
    setValue(options.filter((option) => newOptions.includes(option)));
  }

  function toggleOption(option: string): void {
    const otherOptions = chosenOptions.filter((other) => other !== option);
    const chosen = chosenOptions.includes(option);
    if (multiple) setChosenOptions(chosen ? otherOptions : [...otherOptions, option]);
    else setValue(chosen && !requiredField ? null : option);
  }

  const sheetProps = {
    title: label,
    options: options.map((option) => ({ value: option, label: option })),
    onClose: () => setSheetOpen(false),
  };

  return (
    <Column
      role={multiple ? "group" : "radiogroup"}
      aria-label={label}
      gap={outlined ? "md" : undefined}
    >
      {(searchable ? chosenOptions : options).map((option) => (
        <ChoiceRow
          key={option}
          role={multiple ? "checkbox" : "radio"}
          label={option}
          checked={chosenOptions.includes(option)}
          outlined={outlined}
          onPress={() => toggleOption(option)}
        />
      ))}
      {searchable && (
        <Button
          variant="secondary"
          icon={Search}
          label={t("answers.browseOptions", { total: options.length })}
          onPress={() => setSheetOpen(true)}
        />
      )}
      {sheetOpen && multiple && (
        <MultiOptionSheet values={chosenOptions} onChange={setChosenOptions} {...sheetProps} />
      )}
      {sheetOpen && !multiple && (
        <OptionSheet value={chosenOptions[0] ?? null} onSelect={setValue} {...sheetProps} />
      )}
    </Column>
  );
}
