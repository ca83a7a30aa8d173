import { AppState } from "react-native";

import type { Unsubscribe } from "../types";

/** iOS is `inactive` behind a permission prompt or Control Centre, which is still the foreground. */
export function isInForeground(): boolean {
  return AppState.currentState === "active" || AppState.currentState === "inactive";
}

export function subscribeToForeground(listener: (inForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "inactive") listener(state === "active");
  });
  return () => subscription.remove();
}
