import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";

import type { User } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { useInvitationResend } from "@/features/userEditor/useInvitationResend";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

export function InvitationBanner({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const resend = useInvitationResend(user.id);
  const label = t(resend.pending ? "users.invitation.sending" : "users.invitation.resend");
  return (
    <>
      <Banner
        tone="accent"
        icon={Mail}
        title={t("users.invitation.pending")}
        message={t("users.invitation.pendingMessage", { email: user.email })}
        action={{ label, onPress: resend.run }}
      />
      <ErrorBanner error={resend.error} title={t("users.invitation.failed")} />
    </>
  );
}
