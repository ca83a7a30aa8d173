import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { ChoiceRow } from "@/components/ChoiceRow";
import { FormTextField } from "@/components/FormTextField";
import { Column } from "@/components/Layout";
import { ACCESS_METHODS, PASSWORD_LENGTH, type UserForm } from "@/features/userEditor/useUserForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";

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
    return password.length >= PASSWORD_LENGTH.min || t("users.passwordTooShort", PASSWORD_LENGTH);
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
        <FormTextField
          control={control}
          name="password"
          rules={{ validate: validatePassword }}
          label={t(`users.${passwordKind}.label`)}
          hint={t(`users.${passwordKind}.hint`, PASSWORD_LENGTH)}
          maxLength={PASSWORD_LENGTH.max}
          secureTextEntry
          // The password is another person's, so the phone must not offer to store it.
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </FormSection>
  );
}
