import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { ChoiceRow } from "@/components/ChoiceRow";
import { Column } from "@/components/Layout";
import { PASSWORD_LENGTH } from "@/features/password/credentialRules";
import { ACCESS_METHODS, type UserForm } from "@/features/userEditor/useUserForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { PasswordField } from "@/screens/shared/CredentialFields";

interface Props {
  form: UserForm;
  isNewUser: boolean;
}

export function AccessSection({ form: { control }, isNewUser }: Props): ReactNode {
  const { t } = useTranslation();
  const { value: accessMethod, onChange } = useController({ control, name: "accessMethod" }).field;
  const passwordKind = isNewUser ? "initialPassword" : "newPassword";

  function validatePassword(password: string): true | string {
    if (!isNewUser && password === "") return true;
    return password.length >= PASSWORD_LENGTH.min || t("password.tooShort", PASSWORD_LENGTH);
  }

  return (
    <FormSection title={t("users.access")}>
      {isNewUser && (
        <Column role="radiogroup">
          {ACCESS_METHODS.map((method) => (
            <ChoiceRow
              key={method}
              role="radio"
              label={t(`users.accessMethods.${method}.label`)}
              description={t(`users.accessMethods.${method}.description`)}
              checked={method === accessMethod}
              onPress={() => onChange(method)}
            />
          ))}
        </Column>
      )}
      {(!isNewUser || accessMethod === "password") && (
        <PasswordField
          control={control}
          name="password"
          rules={{ validate: validatePassword }}
          label={t(`users.${passwordKind}.label`)}
          hint={t(`users.${passwordKind}.hint`, PASSWORD_LENGTH)}
          maxLength={PASSWORD_LENGTH.max}
          // The password is another person's, so the phone must not offer to store it.
          autoComplete="off"
          enterKeyHint="done"
        />
      )}
    </FormSection>
  );
}
