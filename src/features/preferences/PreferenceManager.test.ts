import { createFakeDevice, type FakeDevice } from "@test/fakeDevice";
import { takeConsoleMessages } from "@test/setup/consoleMessages";
import { startSession } from "@test/startSession";

import { PreferenceManager } from "./PreferenceManager";

async function loadManager(device: FakeDevice) {
  const manager = new PreferenceManager(device);
  await manager.loadPreferences();
  return manager;
}

test("follows the phone's language by default", async () => {
  const device = createFakeDevice();
  device.phone.languageTags = ["es-MX"];

  const manager = await loadManager(device);

  expect(manager.createTranslator().t("common.save")).toBe("Guardar");
});

test("a chosen language replaces the phone's", async () => {
  const manager = await loadManager(createFakeDevice());

  await manager.updatePreferences({ language: "es" });

  expect(manager.createTranslator().t("common.save")).toBe("Guardar");
});

test("applies the appearance to system-drawn elements", async () => {
  const device = createFakeDevice();
  const manager = await loadManager(device);

  await manager.updatePreferences({ appearance: "dark" });

  expect(device.system.setAppearance).toHaveBeenLastCalledWith("dark");
});

test("successive changes survive a restart", async () => {
  const device = createFakeDevice();
  const manager = await loadManager(device);
  await manager.updatePreferences({ language: "es" });
  await manager.updatePreferences({ appearance: "dark" });

  const { state } = await loadManager(device.restart());

  expect(state.getState().preferences).toEqual({ language: "es", appearance: "dark" });
});

test("preferences survive a sign-out", async () => {
  const { device, services } = await startSession();
  await services.preferenceManager.updatePreferences({ language: "es" });
  await services.sessionManager.signOut();

  const { state } = await loadManager(device.restart());

  expect(state.getState().preferences.language).toBe("es");
});

test("unreadable storage gives the defaults", async () => {
  const device = createFakeDevice();
  device.keyValueStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));

  const { state } = await loadManager(device);

  expect(state.getState()).toEqual({
    loaded: true,
    preferences: { language: "system", appearance: "system" },
  });
  expect(takeConsoleMessages()).toEqual([expect.stringContaining("I/O error")]);
});
