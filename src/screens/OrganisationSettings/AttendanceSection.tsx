import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import type { OrganisationForm } from "@/features/organisation/useOrganisationForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { DateTimeField } from "@/screens/shared/DateTimeField";

import { NumberSetting } from "./NumberSetting";

export function AttendanceSection({ form }: { form: OrganisationForm }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: "workdayStart" }).field;
  return (
    <FormSection title={t("manage.settings.attendance")}>
      <DateTimeField
        mode="time"
        label={t("manage.settings.workdayStart")}
        value={value}
        onChange={onChange}
      />
      <NumberSetting form={form} name="lateToleranceMin" />
    </FormSection>
  );
}
