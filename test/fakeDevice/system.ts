import { randomUUID } from "node:crypto";

import type { SystemService } from "@/device/system";

import type { AppProcess } from "./AppProcess";
import type { Phone } from "./phone";

export function createSystem(phone: Phone, appProcess: AppProcess) {
  const foregroundChanges = appProcess.createEmitter<boolean>();

  const service = {
    appVersion: "1.0.0",
    createUuid: () => randomUUID(),
    getLanguageTags: () => phone.languageTags,
    getThousandsSeparator: () => phone.thousandsSeparator,
    setAppearance: jest.fn(),
    isInForeground: () => phone.inForeground,
    subscribeToForeground: foregroundChanges.addListener,
    showConfirmation: appProcess.createNativeMethod(() => phone.confirmationAnswer),
    playHaptic: jest.fn(),
    openSettings: appProcess.createNativeMethod(() => {}),
    openLocationSettings: appProcess.createNativeMethod(() => {}),
    openDirections: appProcess.createNativeMethod(() => {}),
    shareFile: appProcess.createNativeMethod(() => {}),
  } satisfies SystemService;

  const controls = {
    setForeground(inForeground: boolean) {
      phone.inForeground = inForeground;
      foregroundChanges.emitValue(inForeground);
    },
  };

  return { service, controls };
}
