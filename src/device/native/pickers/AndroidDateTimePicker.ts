import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DateTimePickerProps } from "@/device/pickers";
import { logError } from "@/lib/errorLog";
import { useTranslation } from "@/locales/useTranslation";

import { buildPickerOptions, formatPickedValue } from "./pickerValues";

const MONDAY = 1;

/** Opens the dialog once. The library's component would reset it whenever a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;
  const { t } = useTranslation();

  const openDialog = useEffectEvent((onClose: (date: Date | null) => void) =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t("common.done") },
      negativeButton: { label: t("common.cancel") },
      onValueChange: (_event, date) => onClose(date),
      onDismiss: () => onClose(null),
      onError(error) {
        logError(error);
        onClose(null);
      },
    }),
  );

  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) onConfirm(formatPickedValue(mode, date));
    else onCancel();
  });

  useEffect(() => {
    let mounted = true;
    openDialog((date) => {
      if (mounted) reportResult(date);
    });
    return () => {
      mounted = false;
      DateTimePickerAndroid.dismiss(mode).catch(logError);
    };
  }, [mode]);

  return null;
}
