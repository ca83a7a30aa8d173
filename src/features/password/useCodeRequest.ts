import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useServices } from "@/features/session/services";
import { MINUTE_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

/** The server silently ignores a request that follows the previous one sooner. */
export const MIN_CODE_REQUEST_INTERVAL_MS = MINUTE_MS;

/** Has a one-time code mailed to an address. The reply does not reveal whether it has an account. */
export function useCodeRequest(onRequested: (email: string) => void): AsyncAction<string> {
  const { anonymousApi } = useServices();
  const { language } = useTranslation();
  return useAsyncAction(async (email: string) => {
    await anonymousApi.requestPasswordReset({ body: { email, language } });
    onRequested(email);
  });
}
