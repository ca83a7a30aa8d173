import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While `enabled`, Android's back action calls `onBack` instead of leaving the screen. */
export function useBackHandler(onBack: () => void, enabled = true): void {
  useEffect(() => {
    if (!enabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, enabled]);
}
