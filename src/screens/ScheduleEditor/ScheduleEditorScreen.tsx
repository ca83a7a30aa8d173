import type { ReactNode } from "react";

import type { Schedule } from "@/api/generated";
import { ListGroup } from "@/components/ListGroup";
import { useAssignee } from "@/features/scheduleEditor/useAssignee";
import { useScheduleForm } from "@/features/scheduleEditor/useScheduleForm";
import { useScheduleSave } from "@/features/scheduleEditor/useScheduleSave";
import { useTranslation } from "@/locales/useTranslation";
import { EditorLoader } from "@/screens/shared/Catalogue/EditorLoader";
import { EditorScreen } from "@/screens/shared/Catalogue/EditorScreen";
import { RemoveItemButton } from "@/screens/shared/Catalogue/ItemActions";

import { PersonRow } from "./PersonRow";
import { StopList } from "./StopList";
import { ValidityRow } from "./ValidityRow";
import { WeekdayRow } from "./WeekdayRow";

function ScheduleEditor({ schedule }: { schedule: Schedule | null }): ReactNode {
  const { t } = useTranslation();
  const { form, controllers } = useScheduleForm(schedule);
  const editor = useScheduleSave(form, schedule);
  const assignee = useAssignee(controllers.userId.field.value);
  return (
    <EditorScreen title={t("schedules.title")} editor={editor} saveLabel={t("schedules.save")}>
      <StopList
        controller={controllers.storeIds}
        zone={assignee.zone}
        header={
          <ListGroup>
            <PersonRow controller={controllers.userId} assignee={assignee} />
            <WeekdayRow controller={controllers.weekdays} />
            <ValidityRow controller={controllers.dateRange} />
          </ListGroup>
        }
        footer={
          schedule && (
            <RemoveItemButton
              editor={editor}
              catalogue="schedules"
              itemId={schedule.id}
              itemName={t("schedules.deletion.name")}
              warning={t("schedules.deletion.warning", { name: schedule.userName })}
            />
          )
        }
      />
    </EditorScreen>
  );
}

export function ScheduleEditorScreen(): ReactNode {
  return (
    <EditorLoader
      catalogue="schedules"
      renderEditor={(schedule) => <ScheduleEditor schedule={schedule} />}
    />
  );
}
