import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import { buildAuthorizationHeaders } from "@/api/client";
import type { Credentials } from "@/api/generated";
import { storeTokens } from "@/api/TokenManager";
import { logError } from "@/lib/errorLog";
import { readJsonValue, STORAGE_ROOT, writeJsonValue } from "@/storage/jsonValues";
import { openUserStorage } from "@/storage/userStorage";

import { fetchProfile, type Profile } from "./profile";
import { type SessionDependencies, UserSession } from "./UserSession";

const PROFILE_KEY = `${STORAGE_ROOT}/profile`;

export interface SessionState {
  restored: boolean;
  session: UserSession | null;
  /** True when the server, not the user, ended the last session. */
  expired: boolean;
}

/** Signs users in and out. The stored profile lets the app start signed in without a network. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    restored: false,
    session: null,
    expired: false,
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: SessionDependencies) {}

  /** Returns the current session, reading it from storage on the first successful call. */
  restoreSession(): Promise<UserSession | null> {
    const { keyValueStorage, secureStorage } = this.dependencies.device;
    return this.mutex.runExclusive(async () => {
      if (!this.state.getState().restored) {
        const profile = await readJsonValue<Profile>(keyValueStorage, PROFILE_KEY);
        if (profile) await this.openSession(profile);
        // The keychain outlives an uninstall on iOS; tokens without a profile are leftovers.
        else await secureStorage.deleteSecret().catch(logError);
        this.state.setState({ restored: true });
      }
      return this.state.getState().session;
    });
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { anonymousApi, device } = this.dependencies;
    const { data: tokens } = await anonymousApi.signIn({ body: credentials });
    const profile = await fetchProfile(anonymousApi, buildAuthorizationHeaders(tokens.accessToken));
    await this.mutex.runExclusive(async () => {
      await this.closeSession({ expired: false });
      await storeTokens(device.secureStorage, tokens);
      await writeJsonValue(device.keyValueStorage, PROFILE_KEY, profile);
      await this.openSession(profile);
    });
  }

  signOut(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeSession({ expired: false }));
  }

  private async openSession(profile: Profile): Promise<void> {
    const { device } = this.dependencies;
    const storage = await openUserStorage(device, profile.user.id);
    const session: UserSession = new UserSession(this.dependencies, profile, storage, () =>
      this.runWhileCurrent(session, () => this.closeSession({ expired: true })),
    );
    session.profileState.subscribe((changedProfile) =>
      this.runWhileCurrent(session, () =>
        writeJsonValue(device.keyValueStorage, PROFILE_KEY, changedProfile),
      ),
    );
    session.start();
    this.state.setState({ restored: true, session, expired: false });
  }

  private async closeSession({ expired }: { expired: boolean }): Promise<void> {
    const { session } = this.state.getState();
    if (!session) return;
    await this.dependencies.device.keyValueStorage.removeItems([PROFILE_KEY]);
    this.state.setState({ session: null, expired });
    await session.close();
  }

  private runWhileCurrent(session: UserSession, operation: () => Promise<void>): void {
    this.mutex
      .runExclusive(async () => {
        if (this.state.getState().session === session) await operation();
      })
      .catch(logError);
  }
}
