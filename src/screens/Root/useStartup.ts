import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { useEffect, useState } from "react";

import { useServices } from "@/features/session/services";
import { useSessionState } from "@/features/session/useSession";
import { FONT_ASSETS } from "@/theme/typography";

/** Loads the fonts and the stored session behind the splash screen. Returns true when done. */
export function useStartup(): boolean {
  const { sessionManager } = useServices();
  const { restored } = useSessionState();
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    sessionManager.restoreSession().catch(setRestoreError);
  }, [sessionManager]);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  // Unreadable storage is not a sign-out; the error boundary offers another attempt.
  if (restoreError) throw restoreError;
  return ready;
}
