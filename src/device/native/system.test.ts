import { selectionAsync } from "expo-haptics";
import { shareAsync } from "expo-sharing";
import { Alert, Appearance, Linking, Platform } from "react-native";

import { disk, resetDisk } from "@test/nativeMocks/fileSystem";
import { takeConsoleMessages } from "@test/setup/consoleMessages";

import { systemService } from "./system";

jest.mock("expo-crypto", () => ({ randomUUID: () => "native-uuid" }));
jest.mock("expo-file-system", () => jest.requireActual("@test/nativeMocks/fileSystem"));
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "es-AR", digitGroupingSeparator: "." },
    { languageTag: "en-US", digitGroupingSeparator: "," },
  ],
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { createUuid, getLanguageTags, setAppearance, showConfirmation } = systemService;
const { playHaptic, openDirections, shareFile } = systemService;

beforeEach(resetDisk);

function openConfirmation() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  const result = showConfirmation({
    title: "Sign out?",
    message: "3 records are pending.",
    confirmLabel: "Sign out",
    cancelLabel: "Cancel",
    destructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall!;
  const findButton = (text: string) => buttons?.find((button) => button.text === text);
  return { result, findButton, options };
}

test("ids come from the native generator, since Hermes has no global crypto", () => {
  expect(createUuid()).toBe("native-uuid");
});

test("language tags keep the user's order", () => {
  expect(getLanguageTags()).toEqual(["es-AR", "en-US"]);
});

test("the thousands separator is that of the first locale", () => {
  expect(systemService.getThousandsSeparator()).toBe(".");
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("appearance %s sets colour scheme %s", (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test.each([
  ["Sign out", true],
  ["Cancel", false],
])("pressing %s resolves a confirmation to %s", async (label, expected) => {
  const { result, findButton } = openConfirmation();

  findButton(label)?.onPress?.();

  expect(await result).toBe(expected);
});

test("dismissing a confirmation with Android's back button resolves to false", async () => {
  const { result, options } = openConfirmation();

  options?.onDismiss?.();

  expect(await result).toBe(false);
});

test("a destructive confirmation marks its button", () => {
  expect(openConfirmation().findButton("Sign out")?.style).toBe("destructive");
});

test("a failed haptic is logged instead of left unhandled", async () => {
  jest.mocked(selectionAsync).mockRejectedValue(new Error("No vibrator"));

  playHaptic("selection");
  await jest.advanceTimersByTimeAsync(0);

  expect(takeConsoleMessages()).toEqual([expect.stringContaining("No vibrator")]);
});

test("directions open in the platform's maps app", async () => {
  await openDirections({ lat: 19.44, lng: -99.14 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      android: "https://www.google.com/maps/dir/?api=1&destination=19.44,-99.14",
      ios: "https://maps.apple.com/?daddr=19.44,-99.14",
    }),
  );
});

test.each([
  ["export.csv", "file:///documents/export.csv"],
  ["Attendance.csv", "file:///cache/Attendance.csv"],
  ["Price/stock.csv", "file:///cache/Price-stock.csv"],
])("export.csv shared as %s has the URI %s", async (name, expectedUri) => {
  disk.files.set("/documents/export.csv", "rows");

  await shareFile({ uri: "file:///documents/export.csv", name, mimeType: "text/csv" });

  expect(shareAsync).toHaveBeenLastCalledWith(expectedUri, { mimeType: "text/csv" });
});

test("only Android links to the phone's location switch", async () => {
  const sendIntent = jest.spyOn(Linking, "sendIntent");

  await systemService.openLocationSettings();

  expect(sendIntent.mock.calls).toEqual(
    Platform.OS === "android" ? [["android.settings.LOCATION_SOURCE_SETTINGS"]] : [],
  );
});
