import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { PasswordChange } from "@/api/generated";
import { hasErrorCode } from "@/api/RequestError";
import { Button } from "@/components/Button";
import { useNotice } from "@/components/Notice";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { NewPasswordField, PasswordField } from "@/screens/shared/CredentialFields";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

import { PasswordLayout } from "./PasswordLayout";

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const showNotice = useNotice();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<PasswordChange>({
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  const passwordChange = useAsyncAction(async (body: PasswordChange) => {
    try {
      await api.changePassword({ body });
      showNotice("success", t("password.change.saved"));
      leaveScreen();
    } catch (error) {
      if (!hasErrorCode(error, "wrong_password")) throw error;
      const message = t("errors.codes.wrong_password");
      setError("currentPassword", { message }, { shouldFocus: true });
    }
  });
  const submitForm = handleSubmit(passwordChange.run);

  return (
    <PasswordLayout
      title={t("password.change.title")}
      icon={KeyRound}
      heading={t("password.change.heading")}
      message={t("password.change.message")}
      footer={
        <>
          <ErrorBanner error={passwordChange.error} />
          <Button
            label={t("password.change.submit")}
            busy={passwordChange.pending}
            onPress={submitForm}
          />
        </>
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t("password.change.currentPassword")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={() => submitForm()} />
    </PasswordLayout>
  );
}
