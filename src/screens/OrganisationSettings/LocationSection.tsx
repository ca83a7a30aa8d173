import type { ReactNode } from "react";

import type { OrganisationForm } from "@/features/organisation/useOrganisationForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";

import { NumberSetting } from "./NumberSetting";

export function LocationSection({ form }: { form: OrganisationForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t("manage.settings.location")}>
      <NumberSetting form={form} name="averageSpeedKmh" />
      <NumberSetting form={form} name="pingRetentionDays" />
    </FormSection>
  );
}
