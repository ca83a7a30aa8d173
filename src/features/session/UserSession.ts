import { createStore, type StoreApi } from "zustand";

import { createApi, createAuthorizedAdapter } from "@/api/client";
import type { Api } from "@/api/generated";
import { createQueryClient } from "@/api/queryClient";
import { TokenManager } from "@/api/TokenManager";
import type { Device } from "@/device/Device";
import { LiveConnection } from "@/features/live/LiveConnection";
import { LocationPermissionManager } from "@/features/location/LocationPermissionManager";
import type { PreferenceManager } from "@/features/preferences/PreferenceManager";
import { PushRegistrar } from "@/features/push/PushRegistrar";
import type { SyncContext } from "@/features/sync/syncContext";
import { SyncEngine } from "@/features/sync/SyncEngine";
import { ShiftTracker } from "@/features/tracking/ShiftTracker";
import type { UserStorage } from "@/storage/userStorage";

import type { Profile } from "./profile";

export interface SessionDependencies {
  device: Device;
  apiBaseUrl: string;
  anonymousApi: Api;
  preferenceManager: PreferenceManager;
}

/** Everything that exists only while one user is signed in. None of it is shared between users. */
export class UserSession implements SyncContext {
  readonly device: Device;
  readonly apiBaseUrl: string;
  readonly profileState: StoreApi<Profile>;
  readonly tokens: TokenManager;
  readonly api: Api;
  readonly sync: SyncEngine;
  readonly locationPermissions: LocationPermissionManager;
  readonly tracker: ShiftTracker;
  readonly live: LiveConnection;
  readonly push: PushRegistrar;
  readonly queryClient = createQueryClient();

  constructor(
    { device, apiBaseUrl, anonymousApi, preferenceManager }: SessionDependencies,
    profile: Profile,
    readonly storage: UserStorage,
    onExpired: () => void,
  ) {
    const { secureStorage, network } = device;
    this.device = device;
    this.apiBaseUrl = apiBaseUrl;
    this.profileState = createStore(() => profile);
    this.tokens = new TokenManager({ secureStorage, anonymousApi, onExpired });
    this.api = createApi(apiBaseUrl, createAuthorizedAdapter(network.httpAdapter, this.tokens));
    this.sync = new SyncEngine(this);
    this.locationPermissions = new LocationPermissionManager(device);
    this.tracker = new ShiftTracker(this, preferenceManager);
    this.live = new LiveConnection(this);
    this.push = new PushRegistrar(this, preferenceManager);
  }

  start(): void {
    this.sync.start();
    this.tracker.start();
  }

  /** Stops all activity and deletes the cached data. Unsent records and drafts stay. */
  async close(): Promise<void> {
    this.sync.stop();
    this.queryClient.clear();
    await Promise.all([
      // The tracker's last report needs the tokens.
      this.tracker.close().then(() => this.tokens.close()),
      this.push.unregisterToken(),
      this.storage.cache.deleteFiles(),
      this.device.images.clearCache(),
    ]);
  }
}
