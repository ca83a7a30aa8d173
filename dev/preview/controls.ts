import { router } from "expo-router";

import type { Credentials } from "@/api/generated";
import type { Services } from "@/features/session/services";
import type { UserSession } from "@/features/session/UserSession";

import { type DeviceState, deviceState } from "./device/deviceState";
import { tapNotification } from "./device/push";
import { pressBackButton } from "./polyfills";

/** What the control panel and the end-to-end tests can do to the running app. */
export interface PreviewControls {
  getDeviceState(): DeviceState;
  setDeviceState(changes: Partial<DeviceState>): void;
  getSession(): UserSession | null;
  signIn(credentials: Credentials): Promise<void>;
  openPath(path: string): void;
  pressBackButton(): void;
  tapNotification(data: Record<string, unknown>): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function createPreviewControls({ sessionManager }: Services): PreviewControls {
  return {
    getDeviceState: deviceState.getState,
    setDeviceState: (changes) => void deviceState.setState(changes),
    getSession: () => sessionManager.state.getState().session,
    signIn: (credentials) => sessionManager.signIn(credentials),
    openPath: (path) => router.navigate(path),
    pressBackButton,
    tapNotification,
  };
}
