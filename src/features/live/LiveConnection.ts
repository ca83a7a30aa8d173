import { createStore } from "zustand";

import type { TokenProvider } from "@/api/client";
import { readEventStream } from "@/api/eventStream";
import type { LiveEvent } from "@/api/generated";
import type { Device } from "@/device/Device";
import type { Unsubscribe } from "@/device/types";
import { MINUTE_MS, SECOND_MS } from "@/lib/dates";

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** A stream that ends sooner counts as a failure, so that a flapping one backs off too. */
const MIN_STABLE_DURATION_MS = 10 * SECOND_MS;

/** `polling` lasts from a failed connection until a later one opens. */
export type LiveMode = "connecting" | "live" | "polling";

interface Dependencies {
  device: Device;
  apiBaseUrl: string;
  tokens: TokenProvider;
}

/** The jitter spreads the reconnections that follow a server restart. */
function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** Keeps the event stream open while the app is in the foreground. */
export class LiveConnection {
  readonly state = createStore<{ mode: LiveMode }>(() => ({ mode: "connecting" }));
  private readonly eventListeners = new Set<(event: LiveEvent) => void>();
  private abortController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the function that stops it. */
  start(): Unsubscribe {
    const { system, network } = this.dependencies.device;
    const subscriptions = [
      system.subscribeToForeground((inForeground) => {
        if (inForeground) void this.openStream();
        else this.closeStream();
      }),
      network.subscribeToConnectivity((connected) => {
        if (connected && system.isInForeground()) void this.openStream();
      }),
    ];
    if (system.isInForeground()) void this.openStream();

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.closeStream();
    };
  }

  subscribeToEvents(listener: (event: LiveEvent) => void): Unsubscribe {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  private async openStream(): Promise<void> {
    if (this.abortController) return;
    clearTimeout(this.retryTimer);
    const abortController = new AbortController();
    this.abortController = abortController;

    const openDurationMs = await this.readUntilClosed(abortController);
    if (this.abortController !== abortController) return;
    this.abortController = null;

    if (openDurationMs >= MIN_STABLE_DURATION_MS) {
      // The server closes every stream when its access token expires.
      this.failureCount = 0;
      this.state.setState({ mode: "connecting" });
      void this.openStream();
    } else {
      this.failureCount += 1;
      this.state.setState({ mode: "polling" });
      this.retryTimer = setTimeout(() => this.openStream(), computeRetryDelayMs(this.failureCount));
    }
  }

  /** Returns how long the stream was open. Every kind of ending has the same remedy. */
  private async readUntilClosed(abortController: AbortController): Promise<number> {
    const { device, apiBaseUrl, tokens } = this.dependencies;
    let openedAtMs: number | undefined;
    await Promise.allSettled([
      readEventStream({
        network: device.network,
        apiBaseUrl,
        tokens,
        abortController,
        onOpen: () => {
          openedAtMs = Date.now();
          this.state.setState({ mode: "live" });
        },
        onEvent: (event) => this.eventListeners.forEach((listener) => listener(event)),
      }),
    ]);
    return openedAtMs === undefined ? 0 : Date.now() - openedAtMs;
  }

  private closeStream(): void {
    clearTimeout(this.retryTimer);
    this.abortController?.abort();
    this.abortController = null;
    this.failureCount = 0;
    this.state.setState({ mode: "connecting" });
  }
}
