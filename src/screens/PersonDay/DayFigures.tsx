import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { type KeyFigure, KeyFigures } from "@/components/KeyFigures";
import {
  computeInStoresMs,
  computeOnDutyMs,
  isAutoClosed,
  type PersonDay,
} from "@/features/personDay/personDay";
import { useFormatter } from "@/features/session/useSession";
import type { CalendarDate } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  day: PersonDay;
  today: CalendarDate;
  nowMs: number;
}

export function DayFigures({ day: { shift, visits, stops }, today, nowMs }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const autoClosed = shift !== null && isAutoClosed(shift, nowMs);
  const figures: KeyFigure[] = [
    {
      label: t(autoClosed ? "personDay.figures.onDutyAuto" : "personDay.figures.onDuty"),
      value: formatDuration(computeOnDutyMs(shift, nowMs)),
      color: autoClosed ? "warning" : "text",
    },
    {
      label: t("personDay.figures.inStores"),
      value: formatDuration(computeInStoresMs(visits, today, nowMs)),
    },
  ];
  if (stops.length > 0) {
    const visitedCount = stops.filter((stop) => stop.status === "visited").length;
    figures.push({
      label: t("personDay.figures.visited"),
      value: t("personDay.figures.progress", { visitedCount, totalCount: stops.length }),
    });
  }

  return (
    <Card>
      <KeyFigures figures={figures} />
    </Card>
  );
}
