import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, Stack, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";

import { NoticeHost } from "@/components/Notice";
import { useQueryTriggers } from "@/features/queries/useQueryTriggers";
import { useTheme } from "@/theme/useTheme";

import { SCREEN_ACCESS } from "./screenAccess";
import { TeamSubscriptions } from "./TeamSubscriptions";
import { useAudience } from "./useAudience";
import { useStartup } from "./useStartup";

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === "dark",
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}

export function RootLayout(): ReactNode {
  const ready = useStartup();
  const audience = useAudience();
  const navigationTheme = useNavigationTheme();
  useQueryTriggers();

  if (!ready) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={navigationTheme.dark ? "light" : "dark"} />
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }}>
          {SCREEN_ACCESS.map(({ audiences, screenNames }) => (
            <Stack.Protected key={audiences.join()} guard={audiences.includes(audience)}>
              {screenNames.map((name) => (
                <Stack.Screen key={name} name={name} />
              ))}
            </Stack.Protected>
          ))}
        </Stack>
      </BottomSheetModalProvider>
      {(audience === "supervisor" || audience === "admin") && <TeamSubscriptions />}
      <NoticeHost />
    </ThemeProvider>
  );
}
