import type { ComponentType } from "react";

import type { CalendarDate, ClockTime } from "@/lib/dates";

import type { LocalFile, LocalImage } from "./types";

export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  value: CalendarDate | ClockTime;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onConfirm: (value: CalendarDate | ClockTime) => void;
  onCancel: () => void;
}

export interface PickedDocument extends LocalFile {
  sizeBytes: number | null;
}

/** The `pick` functions resolve to null when the user cancels. */
export interface PickerService {
  pickImage(): Promise<LocalImage | null>;
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** A modal picker that is open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
