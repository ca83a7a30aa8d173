import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { flushPendingWork } from "./advanceTime";
import { buildSchedule, STORE, WORKER } from "./factories";
import { createFakeDevice } from "./fakeDevice";
import { pressButton } from "./pressButton";
import { renderApp } from "./renderApp";
import { createTestServer } from "./testServer";

export async function openVisitScreen(storeId = STORE.id) {
  act(() => router.push(`/store/${storeId}/visit`));
  await flushPendingWork();
}

/** Opens the visit screen of `STORE`, which is on today's route unless `data` says otherwise. */
export async function renderVisitScreen(data = {}, configureDevice = (_device) => {}) {
  const server = createTestServer({ schedules: [buildSchedule()], ...data });
  const device = createFakeDevice(server);
  configureDevice(device);
  const app = await renderApp({ user: WORKER, device });
  await openVisitScreen();
  return app;
}

export async function renderVisitInProgress(data = {}) {
  const app = await renderVisitScreen(data);
  await pressButton("Check in");
  return app;
}

export async function selectTab(name: string) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await flushPendingWork();
}

/** Presses twice before the first press has had any effect. */
export async function doublePressButton(name: string) {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPendingWork();
}

export async function syncSession(session) {
  act(() => void session.sync.syncNow());
  await flushPendingWork();
}

/** Makes every write to the key-value storage fail, and returns the function that ends that. */
export function failStorageWrites(device) {
  const { setItem } = device.keyValueStorage;
  const implementation = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error("No space left on device"));
  return () => setItem.mockImplementation(implementation);
}
