import axios, { type AxiosAdapter, type AxiosResponse, isAxiosError } from "axios";

import { SECOND_MS, toTimestamp } from "@/lib/dates";

import { Api } from "./generated";
import { createClient } from "./generated/client";
import { convertErrorResponse, RequestError } from "./RequestError";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface TokenProvider {
  getAccessToken(): Promise<string>;
  /** Returns the successor of a token that the server has rejected. */
  renewAccessToken(rejectedToken: string): Promise<string>;
}

export function buildAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Wraps `adapter` to send the access token, and to repeat a request once after a 401. */
export function createAuthorizedAdapter(
  adapter: AxiosAdapter,
  tokens: TokenProvider,
): AxiosAdapter {
  return async (config) => {
    function sendRequest(token: string): Promise<AxiosResponse> {
      config.headers.set(buildAuthorizationHeaders(token));
      return adapter(config);
    }

    const accessToken = await tokens.getAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      return sendRequest(await tokens.renewAccessToken(accessToken));
    }
  };
}

function isApiResponse({ config, status, data }: AxiosResponse): boolean {
  // The generated client sets no response type for an endpoint without a response body.
  if (config.responseType === undefined) return status === 204;
  const expectsJson = config.responseType === "json" && status !== 304;
  return !expectsJson || (typeof data === "object" && data !== null);
}

/** A captive portal answers 200 with its own page. */
function requireApiResponse(response: AxiosResponse): AxiosResponse {
  if (!isApiResponse(response)) {
    throw new RequestError("no_connection", `HTTP status ${response.status} with a non-API body`);
  }
  return response;
}

function throwRequestError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  throw error.response
    ? convertErrorResponse(error.response)
    : new RequestError("no_connection", error.message);
}

export function createApi(baseUrl: string, adapter: AxiosAdapter): Api {
  const instance = axios.create({ adapter, timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.request.use((config) => {
    config.headers.set("X-Device-Time", toTimestamp(Date.now()));
    return config;
  });
  instance.interceptors.response.use(requireApiResponse, throwRequestError);
  return new Api({
    client: createClient({ axios: instance, baseURL: baseUrl, throwOnError: true }),
  });
}
