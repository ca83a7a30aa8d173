import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { flushPendingWork } from "@test/advanceTime";
import { pressButton } from "@test/pressButton";
import { renderComponent } from "@test/renderComponent";

import { Text } from "../Text";
import { ReorderableList } from "./ReorderableList";

function LetterList() {
  const [letters, setLetters] = useState(["A", "B", "C", "D", "E"]);
  return (
    <ReorderableList
      items={letters}
      getKey={String}
      getName={String}
      renderRow={(letter, index) => <Text>{`${index + 1}. ${letter}`}</Text>}
      onReorder={setLetters}
      onRemove={(removedLetter) => setLetters(letters.filter((letter) => letter !== removedLetter))}
      header={<Text testID="order">{letters.join("")}</Text>}
      footer={null}
    />
  );
}

beforeEach(() => renderComponent(<LetterList />));

test.each([
  ["Move up", "ACBDE"],
  ["Move down", "ABDCE"],
  ["Move to the start", "CABDE"],
  ["Move to the end", "ABDEC"],
  ["Remove", "ABDE"],
])('"%s" on the middle row gives %s', async (actionLabel, expectedOrder) => {
  await pressButton("Actions for C");
  await pressButton(actionLabel);

  expect(screen.getByTestId("order")).toHaveTextContent(expectedOrder);
});

test("renumbers the rows after a move", async () => {
  await pressButton("Actions for C");
  await pressButton("Move to the start");

  expect(screen.getByText("1. C")).toBeOnTheScreen();
  expect(screen.getByText("3. B")).toBeOnTheScreen();
});

test("offers no upward move for the first row", () => {
  const { accessibilityActions } = screen.getByRole("button", { name: "1. A" }).props;

  expect(accessibilityActions.map(({ label }) => label)).toEqual([
    "Move down",
    "Move to the end",
    "Remove",
  ]);
});

test("a screen reader action moves the row and announces its position", async () => {
  fireEvent(screen.getByRole("button", { name: "1. A" }), "accessibilityAction", {
    nativeEvent: { actionName: "Move down" },
  });
  await flushPendingWork();

  expect(screen.getByTestId("order")).toHaveTextContent("BACDE");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Moved to position 2 of 5",
  );
});
