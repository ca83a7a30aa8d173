import type { ReactNode } from "react";

import { FormTextField } from "@/components/FormTextField";
import { requireInteger } from "@/features/catalogue/fieldRules";
import { type OrganisationForm, SETTING_RANGES } from "@/features/organisation/useOrganisationForm";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  form: OrganisationForm;
  name: keyof typeof SETTING_RANGES;
}

export function NumberSetting({ form, name }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name={name}
      rules={requireInteger(SETTING_RANGES[name], t)}
      label={t(`manage.settings.${name}.label`)}
      suffix={t(`manage.settings.${name}.unit`)}
      hint={t(`manage.settings.${name}.hint`)}
      inputMode="numeric"
    />
  );
}
