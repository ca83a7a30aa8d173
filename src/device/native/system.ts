import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { Alert, Appearance, Linking, Platform } from "react-native";

import { logError } from "@/lib/errorLog";
import type { Position } from "@/lib/geometry";

import type { Confirmation, HapticKind, SystemService } from "../system";
import type { LocalFile } from "../types";
import { isInForeground, subscribeToForeground } from "./appState";

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, destructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: destructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** These links open the maps app, or the browser on a phone without one. */
function buildDirectionsUrl({ lat, lng }: Position): string {
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** The share sheet shows the name on disk, so a file with another name is copied first. */
async function shareFile({ uri, name, mimeType }: LocalFile): Promise<void> {
  const sourceFile = new File(uri);
  if (sourceFile.name === name) return shareAsync(uri, { mimeType });

  const namedFile = new File(Paths.cache, name.replace(/[/\\]/g, "-"));
  await sourceFile.copy(namedFile, { overwrite: true });
  return shareAsync(namedFile.uri, { mimeType });
}

export const systemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? "",
  isInForeground,
  subscribeToForeground,
  showConfirmation,
  shareFile,
  createUuid: randomUUID,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getThousandsSeparator: () => getLocales()[0].digitGroupingSeparator ?? ",",
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
  playHaptic: (kind) => void HAPTIC_EFFECTS[kind]().catch(logError),
  openSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
  openDirections: (destination) => Linking.openURL(buildDirectionsUrl(destination)),
};
