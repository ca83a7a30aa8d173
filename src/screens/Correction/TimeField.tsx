import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { ScrollAnchor } from "@/components/ScrollContent";
import {
  type CorrectionTarget,
  findTimeProblem,
  getShiftTimes,
  type ShiftTimes,
  type TimeFieldName,
} from "@/features/personDay/correction";
import { useTranslation } from "@/locales/useTranslation";
import { DateTimeField } from "@/screens/shared/DateTimeField";

export type CorrectionValues = ShiftTimes & { reason: string };

interface Props {
  control: Control<CorrectionValues>;
  name: TimeFieldName;
  target: CorrectionTarget;
}

export function TimeField({ control, name, target }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      deps: ["clockIn", "clockOut"],
      validate(_time, times) {
        const problem = findTimeProblem(name, times, target, Date.now());
        return problem === null || t(`personDay.correction.problems.${problem}`);
      },
    },
  });
  const { ref, value, onChange } = field;
  const currentTime = getShiftTimes(target)[name];
  const isReplaced = currentTime !== null && currentTime !== value;

  return (
    <ScrollAnchor ref={ref}>
      <DateTimeField
        mode="time"
        label={t(`personDay.correction.${name}`)}
        value={value}
        onChange={onChange}
        placeholder={t("personDay.correction.notRecorded")}
        hint={isReplaced ? t("personDay.correction.replaces", { time: currentTime }) : undefined}
        error={fieldState.error?.message}
      />
    </ScrollAnchor>
  );
}
