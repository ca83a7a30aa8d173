import { createStore } from "zustand";

import type { Device } from "@/device/Device";
import type { Appearance } from "@/device/system";
import { logError } from "@/lib/errorLog";
import { createTranslator, type Language, type Translator } from "@/locales/translator";
import { readJsonValue, STORAGE_ROOT, writeJsonValue } from "@/storage/jsonValues";

const STORAGE_KEY = `${STORAGE_ROOT}/preferences`;

export interface Preferences {
  language: Language | "system";
  appearance: Appearance;
}

interface PreferenceState {
  loaded: boolean;
  preferences: Preferences;
}

/** Language and appearance. They belong to the phone, so they outlive a sign-out. */
export class PreferenceManager {
  readonly state = createStore<PreferenceState>(() => ({
    loaded: false,
    preferences: { language: "system", appearance: "system" },
  }));

  constructor(private readonly device: Device) {}

  async loadPreferences(): Promise<void> {
    const stored = await readJsonValue<Preferences>(this.device.keyValueStorage, STORAGE_KEY).catch(
      logError,
    );
    this.applyPreferences(stored ?? {});
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    this.applyPreferences(changes);
    await writeJsonValue(
      this.device.keyValueStorage,
      STORAGE_KEY,
      this.state.getState().preferences,
    );
  }

  /** For text that is produced outside React, such as a notification. */
  createTranslator(): Translator {
    return createTranslator(
      this.state.getState().preferences.language,
      this.device.system.getLanguageTags(),
    );
  }

  private applyPreferences(changes: Partial<Preferences>): void {
    const preferences = { ...this.state.getState().preferences, ...changes };
    this.device.system.setAppearance(preferences.appearance);
    this.state.setState({ loaded: true, preferences });
  }
}
