import { RequestError } from "@/api/RequestError";
import type { PickedDocument } from "@/device/pickers";
import type { Formatter } from "@/locales/formatter";
import type { Translate } from "@/locales/translator";

const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 20;

const UNREADABLE_REASONS = [
  "empty_file",
  "legacy_or_encrypted_workbook",
  "unsupported_format",
  "malformed_csv",
] as const;
const LIMIT_UNITS = ["bytes", "rows", "columns", "cells", "expanded_bytes"] as const;

/** Throws the error that the server would answer only after the whole upload. */
export function requireUploadableSize({ sizeBytes }: PickedDocument): void {
  const limit = MAX_FILE_MEGABYTES * MEGABYTE;
  if (sizeBytes !== null && sizeBytes > limit) {
    const message = `sizeBytes ${sizeBytes} exceeds the limit of ${limit}`;
    throw new RequestError("too_large", message, null, { limit, unit: "bytes" });
  }
}

/** Explains why a whole file was refused. Returns null for any other error. */
export function describeFileError(
  error: unknown,
  t: Translate,
  { formatNumber }: Formatter,
): string | null {
  if (!(error instanceof RequestError)) return null;
  const { details } = error;

  const reason = UNREADABLE_REASONS.find((candidate) => candidate === details.reason);
  if (reason) return t(`imports.fileErrors.${reason}`, { row: Number(details.row) });

  const unit = LIMIT_UNITS.find((candidate) => candidate === details.unit);
  if (!unit) return null;
  const limit = Number(details.limit) / (unit === "bytes" ? MEGABYTE : 1);
  return t(`imports.limits.${unit}`, { limit: formatNumber(limit) });
}
