import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import type { Api, DeviceInput } from "@/api/generated";
import type { Device } from "@/device/Device";
import type { Unsubscribe } from "@/device/types";
import type { PreferenceManager } from "@/features/preferences/PreferenceManager";
import { SECOND_MS } from "@/lib/dates";
import { waitWithTimeout } from "@/lib/waitWithTimeout";

const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

/** `unavailable`: notifications are allowed, but the server does not have this phone's token. */
export type PushStatus = "checking" | "undetermined" | "denied" | "unavailable" | "enabled";

/** Gives the server this phone's push token and language. A failure never reaches the caller. */
export class PushRegistrar {
  readonly state = createStore<{ status: PushStatus }>(() => ({ status: "checking" }));
  private readonly mutex = new Mutex();
  private token: string | null = null;
  private registration: DeviceInput | null = null;

  constructor(
    private readonly session: { device: Device; api: Api },
    private readonly preferenceManager: PreferenceManager,
  ) {}

  /** Returns the function that stops it. */
  start(): Unsubscribe {
    const { push, system, network } = this.session.device;
    const subscriptions = [
      this.preferenceManager.state.subscribe(() => this.refreshRegistration()),
      system.subscribeToForeground((inForeground) => {
        if (inForeground) void this.refreshRegistration();
      }),
      network.subscribeToConnectivity((connected) => {
        if (connected) void this.refreshRegistration();
      }),
      push.subscribeToTokenChanges((token) => {
        this.token = token;
        void this.refreshRegistration();
      }),
    ];
    void this.refreshRegistration();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Shows the system's prompt, opens its settings or retries, as the status requires. */
  async enablePush(): Promise<void> {
    const { push, system } = this.session.device;
    const { status } = this.state.getState();
    if (status === "denied") await system.openSettings();
    if (status === "undetermined") await push.requestPermission();
    await this.refreshRegistration();
  }

  /** Fails silently offline, so that signing out always works. */
  async unregisterToken(): Promise<void> {
    const attempt = Promise.allSettled([this.session.device.push.unregisterToken()]);
    await waitWithTimeout(attempt, UNREGISTER_TIMEOUT_MS);
  }

  private refreshRegistration(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Failure is routine offline, and in a build without push credentials.
      const status = await this.registerDevice().catch((): PushStatus => "unavailable");
      this.state.setState({ status });
    });
  }

  private async registerDevice(): Promise<PushStatus> {
    const { device, api } = this.session;
    const { language, t } = this.preferenceManager.createTranslator();
    await device.push.createAlertChannel(t("alerts.push.channelName"));
    const permission = await device.push.getPermission();
    if (permission !== "granted") return permission;

    this.token ??= await device.push.getToken();
    const body = { token: this.token, language };
    if (this.registration?.token !== body.token || this.registration.language !== language) {
      await api.registerDevice({ body });
      this.registration = body;
    }
    return "enabled";
  }
}
