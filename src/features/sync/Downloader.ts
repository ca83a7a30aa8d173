import { replaceEqualDeep } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import { logUnexpectedError } from "@/api/RequestError";
import { fetchProfile } from "@/features/session/profile";

import { downloadCatalogues } from "./downloadCatalogues";
import { downloadProductImages } from "./downloadProductImages";
import { downloadSnapshot } from "./downloadSnapshot";
import type { SyncContext } from "./syncContext";

export interface DownloadState {
  downloading: boolean;
  /** The failure of the latest download, or null. */
  error: unknown;
}

/** Refreshes the profile and, for a field worker, everything that a day offline needs. */
export class Downloader {
  readonly state = createStore<DownloadState>(() => ({ downloading: false, error: null }));
  private readonly dataMutex = new Mutex();
  private readonly imageMutex = new Mutex();
  private lastSuccessAtMs: number | null = null;

  constructor(private readonly context: SyncContext) {}

  /** Downloads unless that has succeeded within `maxAgeMs`. Never rejects. */
  downloadData({ maxAgeMs }: { maxAgeMs: number }): Promise<void> {
    return this.dataMutex.runExclusive(async () => {
      if (this.lastSuccessAtMs !== null && Math.abs(Date.now() - this.lastSuccessAtMs) < maxAgeMs)
        return;
      this.state.setState({ downloading: true });
      try {
        await this.downloadProfile();
        if (this.context.profileState.getState().user.role === "worker")
          await this.downloadWorkerData();
        this.lastSuccessAtMs = Date.now();
        this.state.setState({ downloading: false, error: null });
      } catch (error) {
        this.lastSuccessAtMs = null;
        this.state.setState({ downloading: false, error });
      }
    });
  }

  private async downloadProfile(): Promise<void> {
    const { api, profileState } = this.context;
    const profile = await fetchProfile(api);
    // An unchanged profile keeps its identity, so that no screen renders again.
    profileState.setState(replaceEqualDeep(profileState.getState(), profile), true);
  }

  private async downloadWorkerData(): Promise<void> {
    await downloadCatalogues(this.context);
    await downloadSnapshot(this.context);
    // Not awaited: thousands of images must not delay the next refresh of the route.
    this.imageMutex
      .runExclusive(() => downloadProductImages(this.context))
      .catch(logUnexpectedError);
  }
}
