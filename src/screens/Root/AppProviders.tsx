import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DeviceContext } from "@/device/Device";
import { PreferenceProvider } from "@/features/preferences/PreferenceProvider";
import { type Services, ServicesContext } from "@/features/session/services";
import { SessionProvider } from "@/features/session/SessionProvider";

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <DeviceContext value={services.device}>
          <PreferenceProvider>
            <SessionProvider>{children}</SessionProvider>
          </PreferenceProvider>
        </DeviceContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
