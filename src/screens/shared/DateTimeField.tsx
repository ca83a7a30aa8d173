import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";

import { SelectField, type SelectFieldProps } from "@/components/SelectField";
import { useDevice } from "@/device/Device";
import type { DateTimePickerProps } from "@/device/pickers";
import { useCurrentTime } from "@/device/useCurrentTime";
import { useFormatter, useToday } from "@/features/session/useSession";
import type { CalendarDate, ClockTime } from "@/lib/dates";

type Props = Pick<SelectFieldProps, "label" | "placeholder" | "hint" | "error"> &
  Pick<DateTimePickerProps, "mode" | "minDate"> & {
    value: CalendarDate | ClockTime | null;
    onChange: (value: CalendarDate | ClockTime) => void;
  };

/** A form field that opens the phone's date or time picker. */
export function DateTimeField({ mode, value, minDate, onChange, ...fieldProps }: Props): ReactNode {
  const { DateTimePicker } = useDevice().pickers;
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const currentTime = useCurrentTime();
  const [pickerOpen, setPickerOpen] = useState(false);
  const isDate = mode === "date";
  const defaultDate = minDate && minDate > today ? minDate : today;

  return (
    <>
      <SelectField
        icon={isDate ? Calendar : Clock}
        valueText={value && isDate ? formatDate(value, "fullDate") : (value ?? undefined)}
        onPress={() => setPickerOpen(true)}
        {...fieldProps}
      />
      {pickerOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value ?? (isDate ? defaultDate : formatTime(currentTime))}
          minDate={minDate}
          onConfirm={(pickedValue) => {
            setPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
