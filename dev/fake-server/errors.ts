import type { ErrorBody, ErrorCode } from "@/api/generated";

/** The codes that any endpoint can answer. */
export const GENERAL_CODE_BY_STATUS = {
  401: "invalid_token",
  403: "forbidden",
  404: "not_found",
  409: "id_conflict",
  413: "too_large",
  422: "invalid_input",
  429: "rate_limited",
  500: "internal_error",
  501: "service_unavailable",
  503: "service_unavailable",
} satisfies Record<number, ErrorCode>;

export type ErrorStatus = keyof typeof GENERAL_CODE_BY_STATUS;

export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorBody["details"] = {},
  ) {
    super(message);
  }

  toResponse(): Response {
    const { status, code, message, details } = this;
    return Response.json({ code, message, details } satisfies ErrorBody, { status });
  }
}
