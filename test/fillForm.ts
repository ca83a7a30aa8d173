import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { flushPendingWork } from "./advanceTime";
import { pressButton } from "./pressButton";

/** Replaces the text of each field, which is found by its label. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await flushPendingWork();
  }
}

export async function pressRadio(name: string | RegExp) {
  await userEvent.press(screen.getByRole("radio", { name }));
  await flushPendingWork();
}

export async function pressSwitch(name: string) {
  await userEvent.press(screen.getByRole("switch", { name }));
  await flushPendingWork();
}

/** Opens the picker of the field `label` and chooses `optionName`. */
export async function selectOption(label: string, optionName: string | RegExp) {
  await pressButton(new RegExp(`^${label}:`));
  await pressRadio(optionName);
}
