import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import { EMAIL_PATTERN, PASSWORD_LENGTH } from "@/features/password/credentialRules";
import { useTranslation } from "@/locales/useTranslation";

type FieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values>>;
type PresetFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, "label" | "rules">;

/** The user's own address, which a password manager stores as the user name. */
export function EmailField<Values extends FieldValues>(props: PresetFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("signIn.email")}
      rules={{
        required: t("signIn.emailRequired"),
        pattern: { value: EMAIL_PATTERN, message: t("signIn.emailInvalid") },
      }}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      rules={{ required: t("signIn.passwordRequired") }}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: PresetFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const tooShortMessage = t("password.tooShort", PASSWORD_LENGTH);
  return (
    <PasswordField
      label={t("password.newPassword")}
      hint={t("password.hint", PASSWORD_LENGTH)}
      rules={{
        required: tooShortMessage,
        minLength: { value: PASSWORD_LENGTH.min, message: tooShortMessage },
        maxLength: { value: PASSWORD_LENGTH.max, message: t("password.tooLong", PASSWORD_LENGTH) },
      }}
      autoComplete="new-password"
      {...props}
    />
  );
}
