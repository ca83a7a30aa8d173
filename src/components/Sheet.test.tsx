import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { useState } from "react";

import { renderRoutes } from "@test/renderRoutes";

import { Sheet } from "./Sheet";
import { TextField } from "./TextField";

// The library's portal delivers new children one render late. This one never delivers them.
jest.mock("@gorhom/bottom-sheet", () => {
  const libraryMock = jest.requireActual("@gorhom/bottom-sheet/mock");
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    shouldComponentUpdate() {
      return false;
    }
  }
  return { ...libraryMock, BottomSheetModal };
});

function ReasonScreen() {
  const [reason, setReason] = useState("");
  return (
    <Sheet title="Skip stop" onClose={() => {}}>
      <TextField label="Reason" value={reason} onChangeText={setReason} />
    </Sheet>
  );
}

beforeEach(async () => {
  await renderRoutes({ _layout: () => <Stack />, index: ReasonScreen, other: () => null }, {});
});

test("a keystroke reaches its input without waiting for the portal", () => {
  fireEvent.changeText(screen.getByLabelText("Reason"), "C");

  expect(screen.getByLabelText("Reason")).toHaveProp("value", "C");
});

test("the sheet does not cover a screen that opens above its own", () => {
  act(() => router.push("/other"));

  expect(screen.queryByText("Skip stop", { includeHiddenElements: true })).toBeNull();
});

test("the sheet returns with its screen", () => {
  fireEvent.changeText(screen.getByLabelText("Reason"), "Closed");

  act(() => router.push("/other"));
  act(() => router.back());

  expect(screen.getByLabelText("Reason")).toHaveProp("value", "Closed");
});
