import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { FakeServerData } from "@dev/fake-server/state";

import { flushPendingWork } from "./advanceTime";
import { SUPERVISOR } from "./factories";
import { pressButton } from "./pressButton";
import { renderApp } from "./renderApp";
import { createTestServer } from "./testServer";

export async function pressTab(name: string) {
  await userEvent.press(screen.getByRole("tab", { name }));
  await flushPendingWork();
}

export async function pickDate(buttonName: string | RegExp, date: string) {
  await pressButton(buttonName);
  fireEvent(screen.getByTestId("date-time-picker"), "confirm", date);
  await flushPendingWork();
}

/** Opens one tab of the Reports screen as `SUPERVISOR`. */
export async function renderReports(tabName: string, data: Partial<FakeServerData> = {}) {
  const server = createTestServer(data);
  const context = await renderApp({ user: SUPERVISOR, path: "/reports", server });
  await pressTab(tabName);
  return context;
}
