import type { AxiosAdapter } from "axios";

import type { Unsubscribe } from "./types";

export interface StreamResponse {
  status: number;
  body: ReadableStream<Uint8Array> | null;
}

export interface NetworkService {
  httpAdapter: AxiosAdapter;
  /** Sends a GET request whose body can be read while it arrives. It has no timeout. */
  fetchStream(
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<StreamResponse>;
  /** Reports the current state, then each change. It is a hint to sync, never a precondition. */
  subscribeToConnectivity(listener: (connected: boolean) => void): Unsubscribe;
}
