import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { Credentials } from "@/api/generated";
import { hasErrorCode } from "@/api/RequestError";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Column, Row } from "@/components/Layout";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useServices } from "@/features/session/services";
import { useSessionState } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { EmailField, PasswordField } from "@/screens/shared/CredentialFields";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";
import { SPACING } from "@/theme/metrics";

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { expired } = useSessionState();
  const { control, getValues, handleSubmit, setFocus } = useForm<Credentials>({
    defaultValues: { email: "", password: "" },
  });
  const signIn = useAsyncAction((credentials: Credentials) => sessionManager.signIn(credentials));
  const submitForm = handleSubmit(signIn.run);
  const errorTitleKey = hasErrorCode(signIn.error, "wrong_credentials")
    ? "signIn.wrongCredentials"
    : "signIn.failed";

  function openWithEmail(pathname: string): void {
    router.navigate({ pathname, params: { email: getValues("email").trim() } });
  }

  return (
    <Column gap="lg">
      {expired && (
        <Banner
          tone="warning"
          title={t("signIn.expiredTitle")}
          message={t("signIn.expiredMessage")}
        />
      )}
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("signIn.password")}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={signIn.error} title={t(errorTitleKey)} />
      <Column gap="sm">
        <Button label={t("signIn.submit")} busy={signIn.pending} onPress={submitForm} />
        <Row wrap style={styles.links}>
          <Button
            fill
            compact
            variant="link"
            label={t("signIn.forgotPassword")}
            onPress={() => openWithEmail("/forgot-password")}
          />
          <Button
            fill
            compact
            variant="link"
            label={t("signIn.enterCode")}
            onPress={() => openWithEmail("/set-password")}
          />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { columnGap: SPACING.lg } });
