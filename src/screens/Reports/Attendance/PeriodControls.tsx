import { type ReactNode, useState } from "react";

import type { ReportPeriod } from "@/api/generated";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useDevice } from "@/device/Device";
import type { AttendancePeriod } from "@/features/reports/useAttendancePeriod";
import { useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { PeriodHeader } from "../Filters/PeriodHeader";

const PERIODS: ReportPeriod[] = ["daily", "weekly", "monthly"];

interface Props {
  selection: AttendancePeriod;
  children?: ReactNode;
}

export function PeriodControls({ selection, children }: Props): ReactNode {
  const { period, date, range, setPeriod, setDate } = selection;
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice().pickers;
  const today = useToday();
  const [pickerOpen, setPickerOpen] = useState(false);
  return (
    <>
      <SegmentedControl
        segments={PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <PeriodHeader
        range={range}
        onChange={({ startDate, endDate }) => setDate(endDate >= today ? today : startDate)}
        onOpenPicker={() => setPickerOpen(true)}
      >
        {children}
      </PeriodHeader>
      {pickerOpen && (
        <DateTimePicker
          mode="date"
          title={t("reports.range.title")}
          value={date}
          maxDate={today}
          onConfirm={(pickedDate) => {
            setPickerOpen(false);
            setDate(pickedDate);
          }}
          onCancel={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
