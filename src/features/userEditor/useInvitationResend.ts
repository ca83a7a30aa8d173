import { useNotice } from "@/components/Notice";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

export function useInvitationResend(userId: string): AsyncAction<void> {
  const api = useApi();
  const { t, language } = useTranslation();
  const showNotice = useNotice();
  return useAsyncAction(async () => {
    await api.resendInvitation({ path: { id: userId }, query: { language } });
    showNotice("success", t("users.invitation.sent"));
  });
}
