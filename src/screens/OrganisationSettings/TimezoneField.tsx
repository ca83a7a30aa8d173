import { type ReactNode, useState } from "react";

import { OptionSheet } from "@/components/OptionSheet";
import { SelectField } from "@/components/SelectField";
import { Sheet } from "@/components/Sheet";
import { useTimezones } from "@/features/organisation/useTimezones";
import { useTranslation } from "@/locales/useTranslation";
import { QueryFallback } from "@/screens/shared/QueryStates";

interface Props {
  value: string;
  onChange: (timezoneName: string) => void;
}

/** Returns "Mexico City" for `America/Mexico_City`. */
function extractCityName(timezoneName: string): string {
  return timezoneName.replace(/.*\//, "").replaceAll("_", " ");
}

export function TimezoneField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useTimezones();
  const [sheetOpen, setSheetOpen] = useState(false);
  const sheetProps = { title: t("manage.settings.timezone"), onClose: () => setSheetOpen(false) };
  const options = query.data?.map(({ name, label, utcOffset }) => ({
    value: name,
    label,
    description: `GMT${utcOffset}`,
  }));

  return (
    <>
      <SelectField
        label={sheetProps.title}
        valueText={
          options?.find((option) => option.value === value)?.label ?? extractCityName(value)
        }
        hint={t("manage.settings.timezoneHint")}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && options && (
        <OptionSheet options={options} value={value} onSelect={onChange} {...sheetProps} />
      )}
      {sheetOpen && !options && (
        <Sheet {...sheetProps}>
          <QueryFallback query={query} />
        </Sheet>
      )}
    </>
  );
}
