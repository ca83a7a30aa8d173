import { Mutex } from "async-mutex";

import type { SecureStorage } from "@/device/storage";

import { buildAuthorizationHeaders, type TokenProvider } from "./client";
import type { Api, Session } from "./generated";
import { hasErrorCode, RequestError } from "./RequestError";

type Tokens = Pick<Session, "accessToken" | "refreshToken">;

interface Dependencies {
  secureStorage: SecureStorage;
  anonymousApi: Api;
  /** Called when the tokens are definitely unusable, never after a network or keychain error. */
  onExpired: () => void;
}

export function storeTokens(
  secureStorage: SecureStorage,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  return secureStorage.writeSecret(JSON.stringify({ accessToken, refreshToken }));
}

/** The tokens of one sign-in. Once closed it supplies none, so no request runs as a later user. */
export class TokenManager implements TokenProvider {
  private readonly storageMutex = new Mutex();
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private closed = false;

  constructor(private readonly dependencies: Dependencies) {}

  async getAccessToken(): Promise<string> {
    return (await this.loadTokens()).accessToken;
  }

  async renewAccessToken(rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = await this.loadTokens();
    if (accessToken !== rejectedToken) return accessToken;
    this.pendingRefresh ??= this.refreshTokens(refreshToken).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Deletes the tokens from the phone and asks the server to revoke them. */
  async close(): Promise<void> {
    const { secureStorage, anonymousApi } = this.dependencies;
    this.closed = true;
    if (this.tokens) {
      // Not awaited, so that signing out works offline. An unrevoked session expires on the server.
      const headers = buildAuthorizationHeaders(this.tokens.refreshToken);
      void Promise.allSettled([anonymousApi.signOut({ headers })]);
    }
    await this.storageMutex.runExclusive(() => secureStorage.deleteSecret());
  }

  private loadTokens(): Promise<Tokens> {
    return this.storageMutex.runExclusive(async () => {
      this.requireOpen();
      if (this.tokens) return this.tokens;
      const secret = await this.dependencies.secureStorage.readSecret();
      if (secret === null) {
        this.dependencies.onExpired();
        throw new RequestError("invalid_token", "The keychain holds no tokens");
      }
      this.tokens = JSON.parse(secret) as Tokens;
      return this.tokens;
    });
  }

  private async refreshTokens(refreshToken: string): Promise<string> {
    const { anonymousApi, secureStorage, onExpired } = this.dependencies;
    try {
      const { data } = await anonymousApi.refreshSession({
        headers: buildAuthorizationHeaders(refreshToken),
      });
      await this.storageMutex.runExclusive(async () => {
        this.requireOpen();
        this.tokens = data;
        await storeTokens(secureStorage, data);
      });
      return data.accessToken;
    } catch (error) {
      if (hasErrorCode(error, "invalid_token") && !this.closed) onExpired();
      throw error;
    }
  }

  private requireOpen(): void {
    if (this.closed) throw new RequestError("invalid_token", "The session has been closed");
  }
}
