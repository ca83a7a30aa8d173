import type { AxiosResponse } from "axios";

import { logError } from "@/lib/errorLog";

import type { ErrorBody, ErrorCode } from "./generated";

export type RequestErrorCode = ErrorCode | "no_connection";

const RETRIED_CLIENT_STATUSES = [401, 408, 429];

/** The rejection of every failed API call. */
export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly status: number | null = null,
    readonly details: ErrorBody["details"] = {},
  ) {
    super(message);
  }

  /** Whether sending the same request again would get the same answer. */
  get isPermanent(): boolean {
    const { status } = this;
    return (
      status !== null && status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status)
    );
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/**
 * A reply without the API's error body comes from a proxy or a captive portal. Apart from a size
 * limit, it says nothing about the request, so it is never permanent.
 */
export function convertErrorResponse({
  status,
  data,
}: AxiosResponse<Partial<ErrorBody> | null>): RequestError {
  if (typeof data?.code === "string" && typeof data.message === "string") {
    return new RequestError(data.code, data.message, status, data.details);
  }
  const message = `HTTP status ${status} without an API error body`;
  if (status === 413) return new RequestError("too_large", message, status);
  return new RequestError(status >= 500 ? "service_unavailable" : "no_connection", message);
}

/** Logs a failure of background work, unless it is a failed request, which is routine offline. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof RequestError)) logError(error);
}
