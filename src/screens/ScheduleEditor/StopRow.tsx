import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Disc } from "@/components/Disc";
import { Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import type { Stop } from "@/features/scheduleEditor/useStops";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  stop: Stop;
  name: string;
  index: number;
}

export function StopRow({ stop: { store, outsideZone }, name, index }: Props): ReactNode {
  const { t } = useTranslation();
  const deactivated = store?.active === false;
  const badges = (outsideZone || deactivated) && (
    <Row wrap gap="xs">
      {outsideZone && (
        <Badge tone="warning" icon={TriangleAlert} label={t("schedules.outsideZone.badge")} />
      )}
      {deactivated && <Badge label={t("schedules.stops.deactivated")} />}
    </Row>
  );
  return (
    <ListRow
      leading={<Disc content={String(index + 1)} />}
      title={name}
      subtitle={store?.address}
      footer={badges}
    />
  );
}
