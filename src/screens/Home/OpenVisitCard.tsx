import StoreIcon from "lucide-react-native/icons/store";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import type { LocationFix } from "@/device/location";
import { useCurrentTime } from "@/device/useCurrentTime";
import { useFormatter } from "@/features/session/useSession";
import { useCachedStore } from "@/features/workerData/useWorkerData";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { computeDisplayedDurationMs } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";
import { openStoreVisit } from "@/screens/shared/links";

import { DestinationMap } from "./DestinationMap";

interface Props {
  visit: LocalVisit;
  position: LocationFix | null;
}

export function OpenVisitCard({ visit, position }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const store = useCachedStore(visit.storeId);
  const elapsedMs = computeDisplayedDurationMs(visit.checkInAt, useCurrentTime());
  return (
    <Section title={t("home.openVisit.title")}>
      <Card>
        {store && (
          <DestinationMap
            destination={store}
            name={store.name}
            pinContent={StoreIcon}
            position={position}
          />
        )}
        <Row gap="md" align="flex-start">
          <Column fill gap="xxs">
            <Text variant="subheading" numberOfLines={3}>
              {store?.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {t("home.openVisit.checkedIn", { time: formatTime(visit.checkInAt) })}
            </Text>
          </Column>
          <Badge tone="accent" icon={Timer} label={formatDuration(elapsedMs)} />
        </Row>
        <Button
          compact
          label={t("route.openVisit")}
          onPress={() => openStoreVisit(visit.storeId)}
        />
      </Card>
    </Section>
  );
}
