import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Row } from "@/components/Layout";
import type { DateRange } from "@/features/catalogue/dateRange";
import { useFormatter, useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

/** Marks a survey or a schedule that has not started or has ended. */
export function DateRangeBadge({ startDate, endDate }: DateRange): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  if (today < startDate) {
    const label = t("schedules.dates.starts", { date: formatDate(startDate, "shortDate") });
    return (
      <Row>
        <Badge tone="accent" label={label} />
      </Row>
    );
  }
  if (endDate !== null && endDate < today) {
    return (
      <Row>
        <Badge label={t("schedules.dates.ended")} />
      </Row>
    );
  }
  return null;
}
