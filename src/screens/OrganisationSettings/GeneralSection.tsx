import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import { MAX_LENGTH, requireText } from "@/features/catalogue/fieldRules";
import type { OrganisationForm } from "@/features/organisation/useOrganisationForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";

import { TimezoneField } from "./TimezoneField";

export function GeneralSection({ form: { control } }: { form: OrganisationForm }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "timezone" }).field;
  return (
    <FormSection title={t("manage.settings.general")}>
      <FormTextField
        control={control}
        name="name"
        rules={requireText(t("manage.editor.nameRequired"))}
        label={t("manage.settings.name")}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
      />
      <TimezoneField value={value} onChange={onChange} />
    </FormSection>
  );
}
