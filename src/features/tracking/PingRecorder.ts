import type { PingInput, TrackingMode } from "@/api/generated";
import type { LocationFix } from "@/device/location";
import type { KeyValueStorage } from "@/device/storage";
import type { Shift } from "@/features/attendance/duty";
import type { SyncEngine } from "@/features/sync/SyncEngine";
import type { CalendarDate } from "@/lib/dates";
import { buildUserPath, readJsonValue, writeJsonValue } from "@/storage/jsonValues";

import { selectPings } from "./pingRules";

/** What was last queued for a shift. It is stored, because each fix may start a new process. */
interface Checkpoint {
  date: CalendarDate;
  mode: TrackingMode;
  lastPing: PingInput | null;
}

/** Queues pings and changes of tracking mode. Its calls must not overlap. */
export class PingRecorder {
  private readonly storageKey: string;
  private checkpoint: Checkpoint | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly sync: SyncEngine,
    userId: string,
  ) {
    this.storageKey = buildUserPath(userId, "tracking");
  }

  /** Queues the pings that are due among `fixes`, and `mode` if it has changed. */
  async recordFixes(shift: Shift, mode: TrackingMode, fixes: LocationFix[]): Promise<void> {
    this.checkpoint ??= await readJsonValue<Checkpoint>(this.storage, this.storageKey);
    const previous = this.checkpoint?.date === shift.date ? this.checkpoint : null;
    const lastPing = previous?.lastPing ?? null;
    const pings = selectPings(fixes, lastPing, shift);
    if (pings.length === 0 && mode === previous?.mode) return;

    // The queue is written first: a kill before the checkpoint adds a ping and loses none.
    for (const payload of pings.length > 0 ? pings : [null]) {
      await this.sync.saveRecord({ kind: "ping", payload, trackingMode: mode });
    }
    this.checkpoint = { date: shift.date, mode, lastPing: pings.at(-1) ?? lastPing };
    await writeJsonValue(this.storage, this.storageKey, this.checkpoint);
  }

  deleteCheckpoint(): Promise<void> {
    this.checkpoint = null;
    return this.storage.removeItems([this.storageKey]);
  }
}
