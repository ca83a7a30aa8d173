import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import type { Confirmation } from "@/device/system";
import { SECOND_MS } from "@/lib/dates";

const TOAST_DURATION_MS = 3 * SECOND_MS;

interface OverlayState {
  confirmation: (Confirmation & { onAnswer: (confirmed: boolean) => void }) | null;
  toast: string | null;
}

export const overlayState = createStore<OverlayState>(() => ({ confirmation: null, toast: null }));

const confirmationMutex = new Mutex();
let toastTimer: ReturnType<typeof setTimeout> | undefined;

/** Concurrent calls show their dialogs one after another. */
export function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  return confirmationMutex.runExclusive(async () => {
    const confirmed = await new Promise<boolean>((onAnswer) => {
      overlayState.setState({ confirmation: { ...confirmation, onAnswer } });
    });
    overlayState.setState({ confirmation: null });
    return confirmed;
  });
}

export function showToast(toast: string): void {
  overlayState.setState({ toast });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => overlayState.setState({ toast: null }), TOAST_DURATION_MS);
}
