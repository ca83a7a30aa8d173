import { type ReactNode, useEffect, useMemo, useSyncExternalStore } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/features/session/services";
import { createTranslator } from "@/locales/translator";
import { TranslatorContext } from "@/locales/useTranslation";
import { ColorSchemeContext } from "@/theme/useTheme";

/** Provides the language and colour scheme, once the stored preferences have been read. */
export function PreferenceProvider({ children }: { children: ReactNode }): ReactNode {
  const { device, preferenceManager } = useServices();
  const { loaded, preferences } = useStore(preferenceManager.state);
  const { language, appearance } = preferences;
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

  // Android changes its language without restarting the app. A snapshot must be a stable value.
  const languageTags = useSyncExternalStore(device.system.subscribeToForeground, () =>
    device.system.getLanguageTags().join(),
  );
  const translator = useMemo(
    () => createTranslator(language, languageTags.split(",")),
    [language, languageTags],
  );

  useEffect(() => {
    void preferenceManager.loadPreferences();
  }, [preferenceManager]);

  if (!loaded) return null;
  return (
    <TranslatorContext value={translator}>
      <ColorSchemeContext value={appearance === "system" ? systemScheme : appearance}>
        {children}
      </ColorSchemeContext>
    </TranslatorContext>
  );
}
