import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";

import type { VisitReportItem } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { FlagBadges } from "@/screens/shared/FlagBadges";
import { openPersonDay, openVisitDetail } from "@/screens/shared/links";
import { QuotedReason } from "@/screens/shared/QuotedReason";
import { StopStatusBadge } from "@/screens/shared/StopStatusBadge";

import { FigureRow } from "../FigureRow";
import { OUTCOME_TONES } from "./outcomes";

/** A stop without a visit has only its person's day as evidence. */
function openEvidence({ visitId, userId, date }: VisitReportItem): void {
  if (visitId) openVisitDetail(visitId);
  else openPersonDay(userId, date);
}

function OutcomeBadge({ item }: { item: VisitReportItem }): ReactNode {
  const { t } = useTranslation();
  if (item.outcome === "pending") return <StopStatusBadge status={item.status} />;
  if (item.outcome !== "unvisited" || item.reason) return null;
  return (
    <Badge
      tone="danger"
      label={t(item.visitId ? "reports.visits.notFinished" : "route.status.skipped")}
    />
  );
}

export function VisitRow({ item }: { item: VisitReportItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatTime, formatTimeRange } = useFormatter();
  const { checkInAt, checkOutAt, distanceM } = item;
  const timeText =
    checkInAt && (checkOutAt ? formatTimeRange(checkInAt, checkOutAt) : formatTime(checkInAt));
  const farBadge = item.far && distanceM !== null && (
    <Badge
      tone="warning"
      label={t("reports.visits.far", { distance: formatDistance(distanceM) })}
    />
  );
  return (
    <FigureRow
      leading={<IconTile icon={Store} tone={OUTCOME_TONES[item.outcome]} />}
      title={item.storeName}
      figure={<OutcomeBadge item={item} />}
      subtitle={joinDetails([item.userName, timeText])}
      footer={
        <>
          {item.outcome === "unvisited" && <QuotedReason reason={item.reason} />}
          <FlagBadges record={item}>{farBadge}</FlagBadges>
        </>
      }
      onPress={() => openEvidence(item)}
    />
  );
}
