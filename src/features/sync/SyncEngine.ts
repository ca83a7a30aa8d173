import type { Unsubscribe } from "@/device/types";
import { MINUTE_MS } from "@/lib/dates";
import { logError } from "@/lib/errorLog";
import { parseMediaId } from "@/lib/mediaUrl";
import type { FieldRecord, PingRecord, QueueEntry } from "@/storage/queueEntry";

import { Downloader } from "./Downloader";
import type { SyncContext } from "./syncContext";
import { Uploader } from "./Uploader";
import { selectNextFieldRecord, selectNextPhoto, selectNextPings } from "./uploadOrder";

const DOWNLOAD_INTERVAL_MS = 15 * MINUTE_MS;
/** Limits downloads when the signal flaps or the user switches between apps. */
const MIN_DOWNLOAD_AGE_MS = MINUTE_MS;

/** Saves records on the phone, and decides when to upload them and when to download. */
export class SyncEngine {
  readonly downloader: Downloader;
  /** Independent of each other, so that a slow photo never delays a clock-in. */
  readonly uploaders: Record<"records" | "photos" | "pings", Uploader>;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: SyncContext) {
    this.downloader = new Downloader(context);
    this.uploaders = {
      records: new Uploader(context, selectNextFieldRecord),
      photos: new Uploader(context, selectNextPhoto),
      pings: new Uploader(context, selectNextPings),
    };
  }

  start(): void {
    const { device, storage } = this.context;
    const downloadTimer = setInterval(() => this.downloadInForeground(), DOWNLOAD_INTERVAL_MS);
    this.subscriptions = [
      () => clearInterval(downloadTimer),
      // Covers a new record, a retried one, and pings whose clock-in has just been acknowledged.
      storage.queue.state.subscribe(() => this.uploadPending()),
      device.network.subscribeToConnectivity((connected) => {
        if (connected) this.resumeSync();
      }),
      device.system.subscribeToForeground((inForeground) => {
        if (inForeground) this.resumeSync();
      }),
    ];
    void this.uploadPending();
    this.downloadInForeground();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    Object.values(this.uploaders).forEach((uploader) => uploader.stop());
  }

  /** Resolves once `record` is durable on the phone. The upload follows behind. */
  async saveRecord(
    record: FieldRecord | PingRecord,
    { subject = null, photoUrls = [] }: Partial<Pick<QueueEntry, "subject" | "photoUrls">> = {},
  ): Promise<void> {
    // Photos first: if the app is killed in between, no record references an unqueued photo.
    for (const photoUrl of photoUrls) await this.enqueuePhoto(parseMediaId(photoUrl), subject);
    await this.context.storage.queue.appendEntry({ record, subject, photoUrls });
  }

  /** Never rejects; failures are recorded in the queue and in each uploader's state. */
  async uploadPending(options = { ignoreBackoff: false }): Promise<void> {
    await Promise.all(
      Object.values(this.uploaders).map((uploader) => uploader.uploadPending(options)),
    );
  }

  /** Uploads at once, then downloads. Photos continue after it resolves. Never rejects. */
  async syncNow(): Promise<void> {
    const { records, photos, pings } = this.uploaders;
    await this.requeueFailedPings().catch(logError);
    void photos.uploadPending({ ignoreBackoff: true });
    await records.uploadPending({ ignoreBackoff: true });
    await Promise.all([
      pings.uploadPending({ ignoreBackoff: true }),
      this.downloader.downloadData({ maxAgeMs: 0 }),
    ]);
  }

  async retryEntries(entries: QueueEntry[]): Promise<void> {
    await this.context.storage.queue.updateEntries(entries, {
      syncState: "pending",
      errorCode: null,
    });
    await this.uploadPending({ ignoreBackoff: true });
  }

  /** Stops reporting a failed entry, and releases the records that it held back. */
  dismissEntry(entry: QueueEntry): Promise<void> {
    return this.context.storage.queue.updateEntries([entry], {
      syncState: "dismissed",
      errorCode: entry.errorCode,
    });
  }

  private async enqueuePhoto(mediaId: string, subject: string | null): Promise<void> {
    const { queue, photos } = this.context.storage;
    const isQueued = queue.entries.some(
      ({ record }) => record.kind === "photo" && record.mediaId === mediaId,
    );
    // A photo without a file was taken on another phone, which uploads it.
    if (isQueued || (await photos.getUri(mediaId)) === null) return;
    await queue.appendEntry({ record: { kind: "photo", mediaId }, subject, photoUrls: [] });
  }

  /** Pings are not listed to the user, so they have no Retry of their own. */
  private requeueFailedPings(): Promise<void> {
    const { queue } = this.context.storage;
    const failedPings = queue.entries.filter(
      ({ record, syncState }) => record.kind === "ping" && syncState === "failed",
    );
    return queue.updateEntries(failedPings, { syncState: "pending", errorCode: null });
  }

  private resumeSync(): void {
    void this.uploadPending({ ignoreBackoff: true });
    this.downloadInForeground();
  }

  private downloadInForeground(): void {
    if (this.context.device.system.isInForeground()) {
      void this.downloader.downloadData({ maxAgeMs: MIN_DOWNLOAD_AGE_MS });
    }
  }
}
