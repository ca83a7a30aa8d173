import { act } from "react";

/** A render's effects start further work only after its `act` scope ends. */
const FLUSH_PASS_COUNT = 5;

/** Completes the storage calls, requests and renders that need no time to pass. */
export async function flushPendingWork() {
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Advances the fake clock, and completes the work that its timers start. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushPendingWork();
}
