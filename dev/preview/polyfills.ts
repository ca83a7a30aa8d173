import { router } from "expo-router";
import { Animated, BackHandler, TextInput } from "react-native";

type BackListener = () => boolean | null | undefined;

const backListeners = new Set<BackListener>();

/** `BottomSheetTextInput` calls both methods to tell whether its input has the focus. */
function installTextInputMethods(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getNativeScrollRef(this: HTMLElement) {
        return this;
      },
    });
  }
}

function installBackHandler(): void {
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    },
  });
}

/** Flash messages request the native animation driver, which a browser does not have. */
function disableNativeAnimationDriver(): void {
  const { timing } = Animated;
  const createTimingAnimation: typeof timing = (value, config) =>
    timing(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing: createTimingAnimation });
}

/** A browser scrolls even an `overflow: hidden` view to reveal a focused input in a rising sheet. */
function preventScrollingOfClippedViews(): void {
  function resetScrollOffset({ target }: Event): void {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") {
      target.scrollTop = 0;
    }
  }
  document.addEventListener("scroll", resetScrollOffset, { capture: true });
}

/** Makes react-native-web behave like React Native where the app or its libraries rely on it. */
export function installPolyfills(): void {
  installTextInputMethods();
  installBackHandler();
  disableNativeAnimationDriver();
  preventScrollingOfClippedViews();
}

/** Acts as Android's back button: the newest listener that returns true consumes the press. */
export function pressBackButton(): void {
  const consumed = [...backListeners].reverse().some((listener) => listener());
  if (!consumed && router.canGoBack()) router.back();
}
