import { router, useLocalSearchParams } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { useCodeRequest } from "@/features/password/useCodeRequest";
import { useTranslation } from "@/locales/useTranslation";
import { EmailField } from "@/screens/shared/CredentialFields";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

import { PasswordLayout } from "./PasswordLayout";

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useForm({ defaultValues: { email: params.email ?? "" } });
  const codeRequest = useCodeRequest((email) =>
    router.replace({ pathname: "/set-password", params: { email, requestedAtMs: Date.now() } }),
  );
  const submitForm = handleSubmit(({ email }) => codeRequest.run(email.trim()));

  return (
    <PasswordLayout
      title={t("password.forgot.title")}
      icon={KeyRound}
      heading={t("password.forgot.heading")}
      message={t("password.forgot.message")}
      footer={
        <>
          <ErrorBanner error={codeRequest.error} title={t("password.forgot.failed")} />
          <Button
            label={t("password.forgot.submit")}
            busy={codeRequest.pending}
            onPress={submitForm}
          />
        </>
      }
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </PasswordLayout>
  );
}
