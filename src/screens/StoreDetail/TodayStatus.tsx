import Route from "lucide-react-native/icons/route";
import RouteOff from "lucide-react-native/icons/route-off";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import type { StoreDay } from "@/features/route/storeDay";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { StopStatusBadge } from "@/screens/shared/StopStatusBadge";

interface Props {
  storeDay: StoreDay;
  stopCount: number;
  unplanned: boolean;
}

export function TodayStatus({ storeDay, stopCount, unplanned }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatter();
  const narrow = useNarrowLayout();
  const { seq, status, skipReason, visit } = storeDay;
  const badge = (seq !== null || visit) && <StopStatusBadge status={status} />;
  const tile =
    seq === null ? <IconTile icon={RouteOff} /> : <IconTile icon={Route} tone="accent" />;

  function describePlan(): string {
    if (seq !== null) return t("stores.detail.stop", { number: seq, total: stopCount });
    return t(unplanned ? "stores.detail.offRoute" : "route.expired.title");
  }

  function describeOutcome(): string {
    if (skipReason) return skipReason;
    if (!visit) return t("stores.detail.notVisited");
    if (visit.checkOutAt) return formatTimeRange(visit.checkInAt, visit.checkOutAt);
    return t("stores.detail.checkedIn", { time: formatTime(visit.checkInAt) });
  }

  return (
    <Section title={t("common.today")}>
      <ListGroup>
        <ListRow
          leading={narrow && badge ? null : tile}
          title={describePlan()}
          subtitle={describeOutcome()}
          trailing={badge}
        />
      </ListGroup>
    </Section>
  );
}
