import type { Position } from "@/lib/geometry";

import type { LocalFile, Unsubscribe } from "./types";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

export type HapticKind = "success" | "error" | "selection";
export type Appearance = "system" | "light" | "dark";

export interface SystemService {
  appVersion: string;
  createUuid(): string;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns the character that groups digits in the phone's region, whatever the app's language. */
  getThousandsSeparator(): string;
  /** Applies `appearance` to system-drawn elements, such as dialogs and the keyboard. */
  setAppearance(appearance: Appearance): void;
  isInForeground(): boolean;
  /** May report true twice in a row, such as after a system prompt closes. */
  subscribeToForeground(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Resolves to true only if the user chooses `confirmLabel`. */
  showConfirmation(confirmation: Confirmation): Promise<boolean>;
  playHaptic(kind: HapticKind): void;
  openSettings(): Promise<void>;
  /** Opens the page that switches location on for the whole phone, where apps may link to it. */
  openLocationSettings(): Promise<void>;
  /** Opens the phone's maps app with directions to `destination`. */
  openDirections(destination: Position): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}
