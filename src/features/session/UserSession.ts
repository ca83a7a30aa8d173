import { createStore, type StoreApi } from "zustand";

import { createApi, createAuthorizedAdapter } from "@/api/client";
import type { Api } from "@/api/generated";
import { createQueryClient } from "@/api/queryClient";
import { TokenManager } from "@/api/TokenManager";
import type { Device } from "@/device/Device";
import type { PreferenceManager } from "@/features/preferences/PreferenceManager";

import type { Profile } from "./profile";

export interface SessionDependencies {
  device: Device;
  apiBaseUrl: string;
  anonymousApi: Api;
  preferenceManager: PreferenceManager;
}

/** Everything that exists only while one user is signed in. None of it is shared between users. */
export class UserSession {
  readonly profileState: StoreApi<Profile>;
  readonly tokens: TokenManager;
  readonly api: Api;
  readonly queryClient = createQueryClient();

  constructor(dependencies: SessionDependencies, profile: Profile, onExpired: () => void) {
    const { device, apiBaseUrl, anonymousApi } = dependencies;
    this.profileState = createStore(() => profile);
    this.tokens = new TokenManager({
      secureStorage: device.secureStorage,
      anonymousApi,
      onExpired,
    });
    this.api = createApi(
      apiBaseUrl,
      createAuthorizedAdapter(device.network.httpAdapter, this.tokens),
    );
  }

  async close(): Promise<void> {
    this.queryClient.clear();
    await this.tokens.close();
  }
}
