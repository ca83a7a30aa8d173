import type { ReactNode } from "react";

import { FormTextField } from "@/components/FormTextField";
import { MAX_LENGTH, requireText } from "@/features/catalogue/fieldRules";
import { EMAIL_PATTERN } from "@/features/password/credentialRules";
import type { UserForm } from "@/features/userEditor/useUserForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { buildNextFieldProps } from "@/screens/shared/Catalogue/nextField";

export function ProfileSection({ form }: { form: UserForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t("users.profile")}>
      <FormTextField
        control={form.control}
        name="name"
        rules={requireText(t("manage.editor.nameRequired"))}
        label={t("users.name")}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
        autoCorrect={false}
        {...buildNextFieldProps(form, "email")}
      />
      <FormTextField
        control={form.control}
        name="email"
        rules={{ validate: (email) => EMAIL_PATTERN.test(email) || t("signIn.emailInvalid") }}
        label={t("users.email")}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        {...buildNextFieldProps(form, "code")}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t("users.code")}
        placeholder={t("common.optional")}
        hint={t("users.codeHint")}
        maxLength={MAX_LENGTH.code}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSection>
  );
}
