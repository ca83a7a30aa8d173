import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentType, ReactNode } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import type { DateTimePickerProps } from "@/device/pickers";
import { createTranslator } from "@/locales/translator";
import { TranslatorContext } from "@/locales/useTranslation";

import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { IosDateTimePicker } from "./IosDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { DateTimePickerAndroid } = jest.requireMock("@react-native-community/datetimepicker");

beforeEach(() => jest.clearAllMocks());

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <TranslatorContext value={createTranslator("en", ["en-GB"])}>{children}</TranslatorContext>
    </SafeAreaInsetsContext>
  );
}

function renderPicker(
  Picker: ComponentType<DateTimePickerProps>,
  overrides: Partial<DateTimePickerProps> = {},
) {
  const props: DateTimePickerProps = {
    mode: "date",
    title: "Start date",
    value: "2026-03-16",
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<Picker {...props} />, { wrapper: Providers });
  return props;
}

describe("the Android dialog", () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test("shows the date and its limits in the phone's time zone", () => {
    renderPicker(AndroidDateTimePicker, { minDate: "2026-03-01", maxDate: "2026-03-31" });

    expect(getDialog()).toMatchObject({
      value: new Date(2026, 2, 16, 12),
      minimumDate: new Date(2026, 2, 1, 12),
      maximumDate: new Date(2026, 2, 31, 12),
    });
  });

  test.each([0, 23])("confirms a date picked at local hour %i without a shift", (hour) => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker);

    getDialog().onValueChange({}, new Date(2026, 2, 20, hour));

    expect(onConfirm).toHaveBeenCalledWith("2026-03-20");
  });

  test("shows a time in UTC, where no hour is skipped", () => {
    renderPicker(AndroidDateTimePicker, { mode: "time", value: "02:30" });

    expect(getDialog()).toMatchObject({
      value: new Date("2000-01-01T02:30Z"),
      timeZoneName: "UTC",
    });
  });

  test("confirms a time without a shift", () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker, { mode: "time", value: "09:00" });

    getDialog().onValueChange({}, new Date("2000-01-01T18:05Z"));

    expect(onConfirm).toHaveBeenCalledWith("18:05");
  });

  test("cancels when dismissed", () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker);

    getDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test("uses a new callback without reopening", () => {
    const props = renderPicker(AndroidDateTimePicker);
    const onConfirm = jest.fn();

    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);
    getDialog().onValueChange({}, new Date(2026, 2, 20));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith("2026-03-20");
  });

  test("closes on unmount without reporting a cancellation", () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker);

    screen.unmount();
    getDialog().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe("the iOS sheet", () => {
  const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

  function selectValue(date: Date) {
    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), "valueChange", {}, date);
  }

  test("confirms only the last selection, on Done", () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);

    selectValue(new Date(2026, 2, 18, 12));
    selectValue(new Date(2026, 2, 20, 12));
    pressButton("Done");

    expect(jest.mocked(onConfirm).mock.calls).toEqual([["2026-03-20"]]);
  });

  test("discards the selection on Cancel", () => {
    const { onConfirm, onCancel } = renderPicker(IosDateTimePicker);

    selectValue(new Date(2026, 2, 20, 12));
    pressButton("Cancel");

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test("confirms an unchanged time as it was given", () => {
    const { onConfirm } = renderPicker(IosDateTimePicker, { mode: "time", value: "00:15" });

    pressButton("Done");

    expect(onConfirm).toHaveBeenCalledWith("00:15");
  });

  test.each([
    [{ minDate: "2026-04-01" }, "2026-04-01"],
    [{ maxDate: "2026-03-10" }, "2026-03-10"],
  ])("moves an initial date outside %j to that limit", (limit, expectedDate) => {
    const { onConfirm } = renderPicker(IosDateTimePicker, limit);

    pressButton("Done");

    expect(onConfirm).toHaveBeenCalledWith(expectedDate);
  });
});
