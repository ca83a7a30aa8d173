import Calendar from "lucide-react-native/icons/calendar";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { SwitchRow } from "@/components/SwitchRow";
import { Text } from "@/components/Text";
import type { ScheduleControllers } from "@/features/scheduleEditor/useScheduleForm";
import { useFormatter, useToday } from "@/features/session/useSession";
import { addCalendarDays } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";
import { DateRangeFields } from "@/screens/shared/Catalogue/DateRangeFields";

const DEFAULT_REMAINING_DAYS = 30;

export function ValidityRow({
  controller,
}: {
  controller: ScheduleControllers["dateRange"];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { value, onChange } = controller.field;
  const { startDate, endDate } = value;
  const [sheetOpen, setSheetOpen] = useState(false);
  const closeSheet = (): void => setSheetOpen(false);

  function setOpenEnded(openEnded: boolean): void {
    const defaultEndDate = addCalendarDays(
      startDate > today ? startDate : today,
      DEFAULT_REMAINING_DAYS,
    );
    onChange({ startDate, endDate: openEnded ? null : defaultEndDate });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Calendar} />}
        title={t("schedules.dates.from", { date: formatDate(startDate, "fullDate") })}
        subtitle={
          endDate
            ? t("schedules.dates.until", { date: formatDate(endDate, "fullDate") })
            : t("schedules.dates.openEnded")
        }
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <Sheet title={t("schedules.dates.title")} onClose={closeSheet}>
          <Text color="textSecondary">{t("schedules.dates.hint")}</Text>
          <DateRangeFields value={value} onChange={onChange} />
          <SwitchRow
            title={t("schedules.dates.openEnded")}
            value={endDate === null}
            onChange={setOpenEnded}
          />
          <Button label={t("common.done")} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
