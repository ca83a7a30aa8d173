import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { ScrollAnchor } from "@/components/ScrollContent";
import type { UserForm } from "@/features/userEditor/useUserForm";
import { useTranslation } from "@/locales/useTranslation";
import { FormSection } from "@/screens/shared/Catalogue/FormSection";
import { ItemPickerField } from "@/screens/shared/Pickers/ItemPickerField";

export function AssignmentSection({ form: { control } }: { form: UserForm }): ReactNode {
  const { t } = useTranslation();
  const isWorker = useWatch({ control, name: "role" }) === "worker";
  const { value: zoneId, onChange: setZoneId } = useController({ control, name: "zoneId" }).field;
  const supervisor = useController({ control, name: "supervisorId" });
  const { ref: supervisorRef, value: supervisorId, onChange: setSupervisorId } = supervisor.field;
  return (
    <FormSection title={t("users.assignment")}>
      {isWorker && (
        <ItemPickerField
          catalogue="zones"
          label={t("users.zone")}
          noneLabel={t("users.noZone")}
          hint={t(zoneId ? "users.zoneHint" : "users.noZoneHint")}
          value={zoneId}
          onChange={setZoneId}
        />
      )}
      <ScrollAnchor ref={supervisorRef}>
        <ItemPickerField
          catalogue="users"
          filter={{ canSupervise: true }}
          label={t("users.supervisor")}
          noneLabel={t("users.noSupervisor")}
          hint={isWorker && !supervisorId ? t("users.noSupervisorHint") : undefined}
          error={supervisor.fieldState.error?.message}
          value={supervisorId}
          onChange={setSupervisorId}
        />
      </ScrollAnchor>
    </FormSection>
  );
}
