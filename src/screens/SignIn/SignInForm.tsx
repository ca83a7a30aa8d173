import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { Credentials } from "@/api/generated";
import { hasErrorCode } from "@/api/RequestError";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Column } from "@/components/Layout";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useServices } from "@/features/session/services";
import { useSessionState } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { expired } = useSessionState();
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    defaultValues: { email: "", password: "" },
  });
  const signIn = useAsyncAction((credentials: Credentials) => sessionManager.signIn(credentials));
  const submitForm = handleSubmit(signIn.run);
  const errorTitleKey = hasErrorCode(signIn.error, "wrong_credentials")
    ? "signIn.wrongCredentials"
    : "signIn.failed";

  return (
    <Column gap="lg">
      {expired && (
        <Banner
          tone="warning"
          title={t("signIn.expiredTitle")}
          message={t("signIn.expiredMessage")}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        rules={{ required: t("signIn.emailRequired") }}
        label={t("signIn.email")}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        rules={{ required: t("signIn.passwordRequired") }}
        label={t("signIn.password")}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={signIn.error} title={t(errorTitleKey)} />
      <Button label={t("signIn.submit")} busy={signIn.pending} onPress={submitForm} />
    </Column>
  );
}
