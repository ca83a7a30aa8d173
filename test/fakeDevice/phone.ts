import { randomUUID } from "node:crypto";

import type { LocationFix } from "@/device/location";
import type { PickedDocument } from "@/device/pickers";
import type { LocalImage, PermissionStatus } from "@/device/types";

export type PermissionName = "foregroundLocation" | "backgroundLocation" | "camera" | "push";

/** Everything that outlives the app's process. Tests read and assign these fields. */
export interface Phone {
  keyValues: Map<string, string>;
  secret: string | null;
  /** Durable and temporary files, by URI. */
  files: Map<string, Uint8Array>;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to the prompt for an `undetermined` permission. */
  promptAnswers: Record<PermissionName, PermissionStatus>;
  preciseLocation: boolean;
  locationServicesEnabled: boolean;
  /** Overrides of the default fix, or null while there is no GPS signal. */
  fix: Partial<LocationFix> | null;
  backgroundUpdatesRunning: boolean;
  inForeground: boolean;
  airplaneMode: boolean;
  languageTags: string[];
  thousandsSeparator: string;
  /** Whether the user confirms each confirmation dialog. */
  confirmationAnswer: boolean;
  cameraAvailable: boolean;
  /** What the pickers return; null cancels. */
  pickedImage: LocalImage | null;
  pickedSpreadsheet: PickedDocument | null;
  pushToken: string;
}

const GRANTED_PERMISSIONS = {
  foregroundLocation: "granted",
  backgroundLocation: "granted",
  camera: "granted",
  push: "granted",
} as const;

export function createPhone(): Phone {
  return {
    keyValues: new Map(),
    secret: null,
    files: new Map(),
    permissions: { ...GRANTED_PERMISSIONS },
    promptAnswers: { ...GRANTED_PERMISSIONS },
    preciseLocation: true,
    locationServicesEnabled: true,
    fix: {},
    backgroundUpdatesRunning: false,
    inForeground: true,
    airplaneMode: false,
    languageTags: ["en-US"],
    thousandsSeparator: ",",
    confirmationAnswer: true,
    cameraAvailable: true,
    pickedImage: null,
    pickedSpreadsheet: null,
    pushToken: "ExponentPushToken[test]",
  };
}

export function promptForPermission({ permissions, promptAnswers }: Phone, name: PermissionName) {
  if (permissions[name] === "undetermined") permissions[name] = promptAnswers[name];
}

export function readFile(phone: Phone, uri: string) {
  const content = phone.files.get(uri);
  if (!content) throw new Error(`No file at ${uri}`);
  return content;
}

/** Returns the new file's URI. */
export function createTemporaryFile(phone: Phone, name: string, text: string) {
  const uri = `file:///cache/${randomUUID()}/${name}`;
  phone.files.set(uri, Buffer.from(text));
  return uri;
}

export function createTemporaryImage(phone: Phone, width = 3000, height = 4000): LocalImage {
  return { uri: createTemporaryFile(phone, "image.jpg", `image ${randomUUID()}`), width, height };
}
