import type { PermissionStatus } from "@/device/types";

import { deviceState, type PermissionName } from "./deviceState";
import { showConfirmation } from "../system/overlayState";

const PROMPT_TITLES: Record<PermissionName, string> = {
  location: "Allow “Vereda” to use your location?",
  backgroundLocation: "Allow “Vereda” to use your location when you are not using the app?",
  camera: "Allow “Vereda” to use the camera?",
  notifications: "Allow “Vereda” to send you notifications?",
};

export function getPermission(name: PermissionName): PermissionStatus {
  return deviceState.getState()[`${name}Permission`];
}

/** Like a phone, prompts only while the permission is undetermined. */
export async function requestPermission(name: PermissionName): Promise<void> {
  if (getPermission(name) !== "undetermined") return;
  const allowed = await showConfirmation({
    title: PROMPT_TITLES[name],
    message: "You can change this later in Settings.",
    confirmLabel: "Allow",
    cancelLabel: "Deny",
  });
  deviceState.setState({ [`${name}Permission`]: allowed ? "granted" : "denied" });
}
