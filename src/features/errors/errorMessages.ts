import { hasErrorCode, RequestError, type RequestErrorCode } from "@/api/RequestError";
import { en } from "@/locales/en";
import type { Translate } from "@/locales/translator";

/** Explains `code` in the user's words. */
export function describeErrorCode(code: RequestErrorCode, t: Translate): string {
  // A newer server may send a code that this release does not know.
  return t(code in en.errors.codes ? `errors.codes.${code}` : "errors.unexpected");
}

/** Explains a failed operation. A connection failure replaces `title` with "No connection". */
export function describeError(
  error: unknown,
  title: string,
  t: Translate,
): { title: string; message: string } {
  return {
    title: hasErrorCode(error, "no_connection") ? t("errors.noConnection") : title,
    message:
      error instanceof RequestError ? describeErrorCode(error.code, t) : t("errors.unexpected"),
  };
}
