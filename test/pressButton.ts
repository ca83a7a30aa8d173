import { screen, userEvent } from "@testing-library/react-native";

import { flushPendingWork } from "./advanceTime";

/** Presses the button named `name`, and completes the work that it starts. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole("button", { name }));
  await flushPendingWork();
}
