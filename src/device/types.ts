export type Unsubscribe = () => void;

/** `undetermined`: the system can still show its prompt. `denied`: only its settings can grant. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}
