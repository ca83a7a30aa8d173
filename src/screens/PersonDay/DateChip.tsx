import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactNode, useState } from "react";

import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { useDevice } from "@/device/Device";
import { useFormatter, useToday } from "@/features/session/useSession";
import type { CalendarDate } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DateChip({ date, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { DateTimePicker } = useDevice().pickers;
  const today = useToday();
  const [pickerOpen, setPickerOpen] = useState(false);
  const dateStyle = isSameYear(parseISO(date), parseISO(today)) ? "shortDate" : "fullDate";
  const label = date === today ? t("common.today") : formatDate(date, dateStyle);

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t("personDay.date")}: ${label}`}
        leading={<Icon icon={Calendar} size={16} color="accent" />}
        onPress={() => setPickerOpen(true)}
      />
      {pickerOpen && (
        <DateTimePicker
          mode="date"
          title={t("personDay.date")}
          value={date}
          maxDate={today}
          onConfirm={(pickedDate) => {
            setPickerOpen(false);
            onChange(pickedDate);
          }}
          onCancel={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
