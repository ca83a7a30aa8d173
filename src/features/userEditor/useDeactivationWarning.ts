import { useApi, useFormatter, useProfile } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

/** Returns a function that asks the server what deactivating a user would affect, in words. */
export function useDeactivationWarning(): (userId: string) => Promise<string> {
  const api = useApi();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const currentUserId = useProfile().user.id;

  return async (userId) => {
    const { data } = await api.checkUserDeactivation({ path: { id: userId } });
    const { openWorkDate, directReportCount } = data;
    const paragraphs = [
      openWorkDate &&
        t("users.deactivation.openDay", { date: formatDate(openWorkDate, "shortDate") }),
      directReportCount > 0 && t("users.deactivation.directReports", { count: directReportCount }),
      t(userId === currentUserId ? "users.deactivation.ownAccount" : "users.deactivation.warning"),
    ];
    return paragraphs.filter(Boolean).join("\n\n");
  };
}
