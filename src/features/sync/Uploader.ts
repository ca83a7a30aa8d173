import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import { logUnexpectedError, RequestError } from "@/api/RequestError";
import type { QueueEntry } from "@/storage/queueEntry";

import { sendRecords } from "./sendRecords";
import type { SyncContext } from "./syncContext";
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from "./uploadOrder";

export interface Backoff {
  failureCount: number;
  nextAttemptAtMs: number;
  error: unknown;
}

/** Sends the batches that `selectNextBatch` chooses from the queue, one at a time. */
export class Uploader {
  readonly state = createStore<{ backoff: Backoff | null }>(() => ({ backoff: null }));
  private readonly mutex = new Mutex();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly selectNextBatch: (entries: QueueEntry[]) => QueueEntry[],
  ) {}

  /** Uploads until nothing is left or a transient failure starts a backoff. Never rejects. */
  uploadPending({ ignoreBackoff }: { ignoreBackoff: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!ignoreBackoff && this.isBackingOff()) return;
      clearTimeout(this.retryTimer);
      try {
        await this.uploadAllBatches();
      } catch (error) {
        logUnexpectedError(error);
        this.scheduleRetry(error);
      }
    });
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retryTimer);
  }

  private async uploadAllBatches(): Promise<void> {
    while (!this.stopped) {
      const batch = this.selectNextBatch(this.context.storage.queue.entries);
      if (batch.length > 0) await this.uploadBatch(batch);
      this.state.setState({ backoff: null });
      if (batch.length === 0) return;
    }
  }

  private async uploadBatch(batch: QueueEntry[]): Promise<void> {
    const { queue } = this.context.storage;
    const records = batch.map((entry) => entry.record);
    try {
      await sendRecords(this.context, records);
    } catch (error) {
      if (!(error instanceof RequestError && error.isPermanent)) throw error;
      return queue.updateEntries(batch, { syncState: "failed", errorCode: error.code });
    }
    // No screen reads pings. Other records stay until a download contains them.
    if (records.every((record) => record.kind === "ping")) return queue.removeEntries(batch);
    return queue.updateEntries(batch, { syncState: "synced", errorCode: null });
  }

  /** Compares times, because timers do not fire while the app is suspended. */
  private isBackingOff(): boolean {
    const remainingMs = (this.state.getState().backoff?.nextAttemptAtMs ?? 0) - Date.now();
    // A longer wait than the maximum means that the phone's clock was set back.
    return remainingMs > 0 && remainingMs <= MAX_RETRY_DELAY_MS;
  }

  private scheduleRetry(error: unknown): void {
    if (this.stopped) return;
    const failureCount = (this.state.getState().backoff?.failureCount ?? 0) + 1;
    const delayMs = getRetryDelayMs(failureCount);
    this.state.setState({
      backoff: { failureCount, nextAttemptAtMs: Date.now() + delayMs, error },
    });
    this.retryTimer = setTimeout(() => this.uploadPending({ ignoreBackoff: true }), delayMs);
  }
}
