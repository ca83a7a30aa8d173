import type { StoreApi } from "zustand";

import type { TokenProvider } from "@/api/client";
import type { Api } from "@/api/generated";
import type { Device } from "@/device/Device";
import type { Profile } from "@/features/session/profile";
import type { UserStorage } from "@/storage/userStorage";

/** What uploading and downloading need from the session. */
export interface SyncContext {
  device: Device;
  apiBaseUrl: string;
  api: Api;
  tokens: TokenProvider;
  profileState: StoreApi<Profile>;
  storage: UserStorage;
}
