import { router } from "expo-router";
import { BackHandler, TextInput } from "react-native";

type BackListener = () => boolean | null | undefined;

const backListeners = new Set<BackListener>();

/** Adds the React Native APIs that the app or its libraries call and react-native-web lacks. */
export function installPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    },
  });
}

/** Acts as Android's back button: the newest listener that returns true consumes the press. */
export function pressBackButton(): void {
  const consumed = [...backListeners].reverse().some((listener) => listener());
  if (!consumed && router.canGoBack()) router.back();
}
