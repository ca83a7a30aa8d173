import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import type { DateRange } from "@/features/reports/dateRanges";
import { useTranslation } from "@/locales/useTranslation";

import { PeriodHeader } from "./PeriodHeader";
import { RangeFields, RangePresets, type RangeProps } from "./RangeFields";

/** A period header whose picker offers presets and any two dates. */
export function RangeHeader({
  range,
  onChange,
  children,
}: RangeProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [draftRange, setDraftRange] = useState<DateRange | null>(null);

  function applyRange(pickedRange: DateRange): void {
    setDraftRange(null);
    onChange(pickedRange);
  }

  return (
    <>
      <PeriodHeader range={range} onChange={onChange} onOpenPicker={() => setDraftRange(range)}>
        {children}
      </PeriodHeader>
      {draftRange && (
        <Sheet title={t("reports.range.title")} onClose={() => setDraftRange(null)}>
          <RangePresets range={draftRange} onChange={applyRange} />
          <RangeFields range={draftRange} onChange={setDraftRange} />
          <Button label={t("reports.range.apply")} onPress={() => applyRange(draftRange)} />
        </Sheet>
      )}
    </>
  );
}
