import axios, { AxiosError } from "axios";

import type { NetworkService } from "@/device/network";

import { deviceState, subscribeToDeviceValue } from "./deviceState";

const NETWORK_ERROR = new TypeError("Network request failed");

const xhrAdapter = axios.getAdapter("xhr");
let connection = new AbortController();

subscribeToDeviceValue("airplaneMode", (airplaneMode) => {
  if (airplaneMode) connection.abort(NETWORK_ERROR);
  else connection = new AbortController();
});

/** Returns a signal that aborts with `callerSignal`, or with `NETWORK_ERROR` in airplane mode. */
function createRequestSignal(callerSignal: unknown): AbortSignal {
  if (deviceState.getState().airplaneMode) return AbortSignal.abort(NETWORK_ERROR);
  if (!(callerSignal instanceof AbortSignal)) return connection.signal;
  return AbortSignal.any([connection.signal, callerSignal]);
}

/** A `fetch` whose request and response body fail in airplane mode. */
export function fetchOverConnection(url: string, options: RequestInit): Promise<Response> {
  return fetch(url, { ...options, signal: createRequestSignal(options.signal) });
}

export const network: NetworkService = {
  async httpAdapter(config) {
    const signal = createRequestSignal(config.signal);
    try {
      signal.throwIfAborted();
      return await xhrAdapter({ ...config, signal });
    } catch (error) {
      if (signal.reason !== NETWORK_ERROR) throw error;
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
  },
  fetchStream: fetchOverConnection,
  subscribeToConnectivity(listener) {
    listener(!deviceState.getState().airplaneMode);
    return subscribeToDeviceValue("airplaneMode", (airplaneMode) => listener(!airplaneMode));
  },
};
