import type { InternalAxiosRequestConfig } from "axios";

import type { NetworkService } from "@/device/network";
import type { FakeServer } from "@dev/fake-server/FakeServer";

import type { AppProcess } from "./AppProcess";
import { sendAxiosRequest } from "./httpAdapter";
import type { Phone } from "./phone";

export type SendRequest = (url: string, options: RequestInit) => Promise<Response>;

/** Returns a `fetch` that calls `server` in process. */
export function connectToServer(phone: Phone, server: FakeServer): SendRequest {
  return async (url, options) => {
    if (phone.airplaneMode) throw new Error("Network Error");
    const response = await server.app.fetch(new Request(url, options));
    if (phone.airplaneMode || response.type === "error") throw new Error("Network Error");
    return response;
  };
}

export function createNetwork(phone: Phone, appProcess: AppProcess, sendRequest: SendRequest) {
  const connectivity = appProcess.createEmitter<boolean>();

  /** Returns a promise that rejects when `signal` aborts or the phone goes offline. */
  function waitForDisconnection(signal: AbortSignal) {
    return new Promise<never>((_resolve, reject) => {
      signal.addEventListener("abort", () => reject(new Error("The request was aborted")));
      connectivity.addListener((connected) => {
        if (!connected) reject(new Error("Network Error"));
      });
    });
  }

  async function fetchStream(
    ...[url, { headers, signal }]: Parameters<NetworkService["fetchStream"]>
  ) {
    signal.throwIfAborted();
    const disconnection = waitForDisconnection(signal);
    const response = await Promise.race([disconnection, sendRequest(url, { headers })]);
    const reader = response.body!.getReader();
    disconnection.catch(() => reader.cancel());
    const body = new ReadableStream<Uint8Array>({
      async pull(controller) {
        const chunk = await appProcess.runNativeCall(() =>
          Promise.race([disconnection, reader.read()]),
        );
        if (chunk.done) controller.close();
        else controller.enqueue(chunk.value);
      },
      cancel: () => reader.cancel(),
    });
    return { status: response.status, body };
  }

  const service = {
    httpAdapter: appProcess.createNativeMethod((config: InternalAxiosRequestConfig) =>
      sendAxiosRequest(sendRequest, config),
    ),
    fetchStream: appProcess.createNativeMethod(fetchStream),
    subscribeToConnectivity(listener) {
      listener(!phone.airplaneMode);
      return connectivity.addListener(listener);
    },
  } satisfies NetworkService;

  const controls = {
    setAirplaneMode(enabled: boolean) {
      phone.airplaneMode = enabled;
      connectivity.emitValue(!enabled);
    },
  };

  return { service, controls };
}
