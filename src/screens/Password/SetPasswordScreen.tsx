import { useLocalSearchParams } from "expo-router";
import MailOpen from "lucide-react-native/icons/mail-open";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";

import type { PasswordResetConfirmation } from "@/api/generated";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { useNotice } from "@/components/Notice";
import { CODE_LENGTH, isCompleteCode } from "@/features/password/credentialRules";
import { useCodeRequest } from "@/features/password/useCodeRequest";
import { usePasswordReset } from "@/features/password/usePasswordReset";
import { useTranslation } from "@/locales/useTranslation";
import { EmailField, NewPasswordField } from "@/screens/shared/CredentialFields";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

import { PasswordLayout } from "./PasswordLayout";
import { ResendCodeButton } from "./ResendCodeButton";

/** Takes the code of an invitation or of a password reset. */
export function SetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const showNotice = useNotice();
  const params = useLocalSearchParams<{ email?: string; requestedAtMs?: string }>();
  const [requestedAtMs, setRequestedAtMs] = useState(Number(params.requestedAtMs) || null);
  const { control, getValues, handleSubmit, resetField, setError, setFocus, trigger } =
    useForm<PasswordResetConfirmation>({
      defaultValues: { email: params.email ?? "", code: "", newPassword: "" },
    });

  const passwordReset = usePasswordReset(() =>
    setError("code", { message: t("errors.codes.invalid_code") }, { shouldFocus: true }),
  );
  const codeRequest = useCodeRequest(() => {
    setRequestedAtMs(Date.now());
    resetField("code");
    showNotice("success", t("password.set.resent"));
  });
  const submitForm = handleSubmit(passwordReset.run);
  const codeSource = requestedAtMs === null ? "existingCode" : "requestedCode";

  async function resendCode(): Promise<void> {
    if (await trigger("email", { shouldFocus: true })) await codeRequest.run(getValues("email"));
  }

  return (
    <PasswordLayout
      title={t("password.set.title")}
      icon={MailOpen}
      heading={t(`password.set.${codeSource}.heading`)}
      message={t(`password.set.${codeSource}.message`)}
      footer={
        <>
          <ErrorBanner error={passwordReset.error} title={t("signIn.failed")} />
          <Button
            label={t("password.set.submit")}
            busy={passwordReset.pending}
            onPress={submitForm}
          />
        </>
      }
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("code")}
      />
      <FormTextField
        control={control}
        name="code"
        rules={{
          validate: (code) =>
            isCompleteCode(code) || t("password.set.codeIncomplete", { length: CODE_LENGTH }),
        }}
        label={t("password.set.code", { length: CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={() => submitForm()} />
      <ErrorBanner error={codeRequest.error} title={t("password.forgot.failed")} />
      <ResendCodeButton
        requestedAtMs={requestedAtMs}
        busy={codeRequest.pending}
        onPress={resendCode}
      />
    </PasswordLayout>
  );
}
