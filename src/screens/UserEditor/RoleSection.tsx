import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import type { Role } from "@/api/generated";
import { ChoiceRow } from "@/components/ChoiceRow";
import { FieldError } from "@/components/FieldError";
import { Column } from "@/components/Layout";
import { ScrollAnchor } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import type { UserForm } from "@/features/userEditor/useUserForm";
import { useTranslation } from "@/locales/useTranslation";

const ROLES: Role[] = ["worker", "supervisor", "admin"];

export function RoleSection({ form: { control } }: { form: UserForm }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "role" });
  const { ref, value, onChange } = field;
  return (
    <ScrollAnchor ref={ref}>
      <Section title={t("users.role")}>
        <Column role="radiogroup" gap="sm">
          {ROLES.map((role) => (
            <ChoiceRow
              key={role}
              role="radio"
              outlined
              label={t(`common.roles.${role}`)}
              description={t(`users.roleDescriptions.${role}`)}
              checked={role === value}
              onPress={() => onChange(role)}
            />
          ))}
        </Column>
      </Section>
      <FieldError message={fieldState.error?.message} />
    </ScrollAnchor>
  );
}
