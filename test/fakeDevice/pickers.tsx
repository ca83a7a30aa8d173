import { View } from "react-native";

import type { DateTimePickerProps, PickerService } from "@/device/pickers";

import type { AppProcess } from "./AppProcess";
import type { Phone } from "./phone";

/** Answer it with `fireEvent(screen.getByTestId("date-time-picker"), "confirm", value)`. */
function DateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

export function createPickers(phone: Phone, appProcess: AppProcess) {
  return {
    pickImage: appProcess.createNativeMethod(() => phone.pickedImage),
    pickSpreadsheet: appProcess.createNativeMethod(() => phone.pickedSpreadsheet),
    DateTimePicker,
  } satisfies PickerService;
}
