import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import type { Device } from "@/device/Device";
import { toTimestamp } from "@/lib/dates";

import { buildUserPath, readJsonValues, writeJsonValue } from "./jsonValues";
import type { QueueEntry } from "./queueEntry";

/**
 * One user's records, in creation order. Each entry is one self-contained key, so no write depends
 * on another, and `state` changes only after storage has.
 */
export class RecordQueue {
  readonly state = createStore<{ entries: QueueEntry[] }>(() => ({ entries: [] }));
  private readonly writeMutex = new Mutex();
  private readonly keyPrefix: string;

  constructor(
    private readonly device: Pick<Device, "keyValueStorage" | "system">,
    userId: string,
  ) {
    this.keyPrefix = buildUserPath(userId, "queue/");
  }

  get entries(): QueueEntry[] {
    return this.state.getState().entries;
  }

  async loadEntries(): Promise<void> {
    const entries = await readJsonValues<QueueEntry>(this.device.keyValueStorage, this.keyPrefix);
    this.state.setState({
      entries: entries.sort((first, second) => first.sequence - second.sequence),
    });
  }

  appendEntry(content: Pick<QueueEntry, "record" | "subject" | "photoUrls">): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const entry: QueueEntry = {
        ...content,
        id: this.device.system.createUuid(),
        sequence: (this.entries.at(-1)?.sequence ?? 0) + 1,
        createdAt: toTimestamp(Date.now()),
        syncState: "pending",
        errorCode: null,
      };
      await this.writeEntry(entry);
      this.state.setState({ entries: [...this.entries, entry] });
    });
  }

  updateEntries(
    targets: QueueEntry[],
    changes: Pick<QueueEntry, "syncState" | "errorCode">,
  ): Promise<void> {
    const targetIds = new Set(targets.map((entry) => entry.id));
    return this.writeMutex.runExclusive(async () => {
      const entries = this.entries.map((entry) =>
        targetIds.has(entry.id) ? { ...entry, ...changes } : entry,
      );
      for (const entry of entries) {
        if (targetIds.has(entry.id)) await this.writeEntry(entry);
      }
      this.state.setState({ entries });
    });
  }

  async removeEntries(targets: QueueEntry[]): Promise<void> {
    if (targets.length === 0) return;
    const targetIds = new Set(targets.map((entry) => entry.id));
    await this.writeMutex.runExclusive(async () => {
      await this.device.keyValueStorage.removeItems(
        targets.map((entry) => this.keyPrefix + entry.id),
      );
      this.state.setState({ entries: this.entries.filter((entry) => !targetIds.has(entry.id)) });
    });
  }

  private writeEntry(entry: QueueEntry): Promise<void> {
    return writeJsonValue(this.device.keyValueStorage, this.keyPrefix + entry.id, entry);
  }
}
