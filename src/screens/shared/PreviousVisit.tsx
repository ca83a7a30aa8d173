import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useFormatter, useToday } from "@/features/session/useSession";
import { findPreviousVisit } from "@/features/visits/previousVisit";
import { useSnapshot } from "@/features/workerData/useWorkerData";
import { computeDisplayedDurationMs } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

import { openVisitDetail } from "./links";

/** The latest completed visit to the store, which opens its answers. Renders nothing without one. */
export function PreviousVisit({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const today = useToday();
  const snapshot = useSnapshot();
  const previousVisit = snapshot && findPreviousVisit(snapshot, storeId);
  if (!previousVisit?.checkOutAt) return null;

  const { id, date, checkInAt, checkOutAt, captureCount } = previousVisit;
  const duration = formatDuration(computeDisplayedDurationMs(checkInAt, checkOutAt));
  return (
    <Section title={t("visit.previous.title")}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={History} />}
          title={date === today ? t("common.today") : formatDate(date, "longDate")}
          subtitle={`${duration} · ${t("visit.previous.forms", { count: captureCount })}`}
          onPress={() => openVisitDetail(id)}
        />
      </ListGroup>
    </Section>
  );
}
