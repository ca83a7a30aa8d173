import {
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from "axios";

import type { SendRequest } from "./network";

async function fetchResponse(
  sendRequest: SendRequest,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const headers = new Headers(config.headers.toJSON(true) as Record<string, string>);
  // As on the phone, the platform sets the multipart content type, with its boundary.
  if (config.data instanceof FormData) headers.delete("Content-Type");
  const method = config.method?.toUpperCase();
  const response = await sendRequest(config.url!, { method, headers, body: config.data });
  return {
    config,
    status: response.status,
    statusText: response.statusText,
    headers: new AxiosHeaders(Object.fromEntries(response.headers)),
    data: await (config.responseType === "blob" ? response.blob() : response.text()),
  };
}

/** Settles like axios's XHR adapter, which the phone uses. */
export function sendAxiosRequest(sendRequest: SendRequest, config: InternalAxiosRequestConfig) {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<AxiosResponse>((resolve, reject) => {
    const { timeout, signal, validateStatus } = config;

    function rejectRequest(message: string, code: string, response?: AxiosResponse) {
      reject(new AxiosError(message, code, config, null, response));
    }

    if (timeout) {
      const message = `timeout of ${timeout}ms exceeded`;
      timer = setTimeout(() => rejectRequest(message, AxiosError.ECONNABORTED), timeout);
    }
    signal?.addEventListener?.("abort", () => reject(new CanceledError()));
    fetchResponse(sendRequest, config).then(
      (response) => {
        if (!validateStatus || validateStatus(response.status)) resolve(response);
        else rejectRequest(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, response);
      },
      (error: Error) => rejectRequest(error.message, AxiosError.ERR_NETWORK),
    );
  }).finally(() => clearTimeout(timer));
}
