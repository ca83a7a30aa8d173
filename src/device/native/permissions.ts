import type { PermissionResponse } from "expo";

import type { PermissionStatus } from "../types";

/** Android reports `denied` while it can still show the prompt, so `canAskAgain` decides. */
export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
}
