import { type ReactNode, useState } from "react";

import type { DateTimePickerProps } from "@/device/pickers";
import { useTranslation } from "@/locales/useTranslation";

import { Calendar } from "./Calendar";
import { TimeColumns } from "./TimeColumns";
import { SystemDialog } from "../system/SystemDialog";

export function DateTimePicker({
  mode,
  title,
  value: initialValue,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <SystemDialog
      title={title}
      confirmLabel={t("common.done")}
      cancelLabel={t("common.cancel")}
      onAnswer={(confirmed) => (confirmed ? onConfirm(value) : onCancel())}
    >
      {mode === "date" ? (
        <Calendar value={value} minDate={minDate} maxDate={maxDate} onChange={setValue} />
      ) : (
        <TimeColumns value={value} onChange={setValue} />
      )}
    </SystemDialog>
  );
}
