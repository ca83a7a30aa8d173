import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import type { TrackingMode } from "@/api/generated";
import { logUnexpectedError } from "@/api/RequestError";
import type { LocationFix } from "@/device/location";
import type { Unsubscribe } from "@/device/types";
import { readDuty } from "@/features/attendance/attendanceRecords";
import type { Shift } from "@/features/attendance/duty";
import type { PreferenceManager } from "@/features/preferences/PreferenceManager";
import type { UserSession } from "@/features/session/UserSession";
import { MINUTE_MS, SECOND_MS } from "@/lib/dates";
import { logError } from "@/lib/errorLog";
import { waitWithTimeout } from "@/lib/waitWithTimeout";

import { LocationUpdates } from "./LocationUpdates";
import { PingRecorder } from "./PingRecorder";
import { selectTrackingMode } from "./pingRules";

/** Neither the end of the day nor a change of permission sends an event. */
const POLL_INTERVAL_MS = MINUTE_MS;
const SIGN_OUT_REPORT_TIMEOUT_MS = 3 * SECOND_MS;

/** Tracks the worker's position while they are on duty, and at no other time. */
export class ShiftTracker {
  /** `mode` is null off duty. */
  readonly state = createStore<{ mode: TrackingMode | null }>(() => ({ mode: null }));
  private readonly mutex = new Mutex();
  private readonly recorder: PingRecorder;
  private readonly updates: LocationUpdates;
  private subscriptions: Unsubscribe[] = [];
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private shift: Shift | null = null;
  private closed = false;

  constructor(
    private readonly session: UserSession,
    preferenceManager: PreferenceManager,
  ) {
    const { device, sync, profileState } = session;
    this.recorder = new PingRecorder(device.keyValueStorage, sync, profileState.getState().user.id);
    this.updates = new LocationUpdates(device, preferenceManager, (fix) =>
      this.recordFixes("foreground", [fix]),
    );
  }

  start(): void {
    const { device, storage, profileState, locationPermissions } = this.session;
    const inputs = [
      storage.queue.state,
      storage.cache.state,
      profileState,
      locationPermissions.state,
    ];
    this.subscriptions = [
      ...inputs.map((input) => input.subscribe(() => this.refreshTracking({ restart: false }))),
      // The system may have ended the updates without notice, so they are started again regardless.
      device.system.subscribeToForeground(() => this.refreshTracking({ restart: true })),
    ];
    void this.refreshTracking({ restart: true });
  }

  /** Makes tracking match the duty state and the permissions. Never rejects. */
  refreshTracking(options: { restart: boolean }): Promise<void> {
    return this.runExclusive(() => this.updateTracking(options));
  }

  /** Stops tracking for a sign-out, and tells the server if it can be reached. Never rejects. */
  close(): Promise<void> {
    this.closed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.runExclusive(async () => {
      const wasOnDuty = this.shift !== null;
      await this.stopTracking();
      await this.recorder.deleteCheckpoint();
      if (!wasOnDuty) return;
      // Sent directly, because the queue no longer uploads.
      const report = this.session.api.uploadPings({ body: { pings: [], trackingMode: "stopped" } });
      await waitWithTimeout(report.catch(logUnexpectedError), SIGN_OUT_REPORT_TIMEOUT_MS);
    });
  }

  /** Resolves once the pings that are due among `fixes` are durable. Never rejects. */
  recordFixes(source: "background" | "foreground", fixes: LocationFix[]): Promise<void> {
    return this.runExclusive(async () => {
      this.updates.markRunning();
      if (!this.isTracking(source)) await this.updateTracking({ restart: false });
      if (this.shift && this.isTracking(source)) {
        await this.recorder.recordFixes(this.shift, source, fixes);
      }
    });
  }

  private isTracking(mode: TrackingMode): boolean {
    return this.state.getState().mode === mode && Date.now() < (this.shift?.endMs ?? 0);
  }

  private findOpenShift(): Shift | null {
    if (this.closed || this.session.profileState.getState().user.role !== "worker") return null;
    const duty = readDuty(this.session);
    return duty.status === "on_duty" ? duty.shift : null;
  }

  private async updateTracking({ restart }: { restart: boolean }): Promise<void> {
    const shift = this.findOpenShift();
    if (!shift) return this.stopTracking();

    this.shift = shift;
    this.schedulePoll(shift);
    let mode = selectTrackingMode(await this.session.locationPermissions.refreshPermissions());
    if (restart || mode !== this.state.getState().mode) mode = await this.updates.applyMode(mode);
    this.state.setState({ mode });
    await this.recorder.recordFixes(shift, mode, []);
  }

  private async stopTracking(): Promise<void> {
    this.shift = null;
    clearTimeout(this.pollTimer);
    this.state.setState({ mode: null });
    await this.updates.stopUpdates();
  }

  private schedulePoll({ endMs }: Shift): void {
    clearTimeout(this.pollTimer);
    this.pollTimer = setTimeout(
      () => this.refreshTracking({ restart: false }),
      Math.min(POLL_INTERVAL_MS, endMs - Date.now()),
    );
  }

  private runExclusive(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(operation).catch(logError);
  }
}
