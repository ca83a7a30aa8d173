import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useState } from "react";

import { Avatar } from "@/components/Disc";
import { FieldError } from "@/components/FieldError";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ScrollAnchor } from "@/components/ScrollContent";
import type { Assignee } from "@/features/scheduleEditor/useAssignee";
import type { ScheduleControllers } from "@/features/scheduleEditor/useScheduleForm";
import { useTranslation } from "@/locales/useTranslation";
import { ItemPickerSheet } from "@/screens/shared/Pickers/ItemPickerSheet";

interface Props {
  controller: ScheduleControllers["userId"];
  assignee: Assignee;
}

export function PersonRow({ controller, assignee: { user, zone, loadFailed } }: Props): ReactNode {
  const { t } = useTranslation();
  const { ref, value: userId, onChange } = controller.field;
  const [sheetOpen, setSheetOpen] = useState(false);

  function describePerson(): string {
    if (!userId) return t("schedules.person.choose");
    if (!user) return t(loadFailed ? "common.loadFailed" : "common.loading");
    return user.active ? user.name : t("manage.picker.deactivatedItem", { name: user.name });
  }

  return (
    <ScrollAnchor ref={ref}>
      <ListRow
        leading={user ? <Avatar name={user.name} /> : <IconTile icon={UserRound} />}
        title={describePerson()}
        titleColor={userId ? "text" : "accent"}
        subtitle={zone?.name}
        footer={<FieldError message={controller.fieldState.error?.message} />}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <ItemPickerSheet
          catalogue="users"
          filter={{ role: "worker" }}
          title={t("schedules.person.choose")}
          value={userId}
          onSelect={(worker) => onChange(worker?.id ?? "")}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </ScrollAnchor>
  );
}
