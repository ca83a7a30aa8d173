import type { ReactNode } from "react";

import type { RouteStop, StopEstimate } from "@/api/generated";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import type { LocationFix } from "@/device/location";
import { useTranslation } from "@/locales/useTranslation";
import { StopSummary } from "@/screens/shared/StopSummary";

import { DestinationMap } from "./DestinationMap";

interface Props {
  stop: RouteStop;
  estimate: StopEstimate | undefined;
  position: LocationFix | null;
}

export function NextStopCard({ stop, estimate, position }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("home.nextStop")}>
      <Card>
        <DestinationMap
          destination={stop}
          name={stop.storeName}
          pinContent={String(stop.seq)}
          position={position}
        />
        <StopSummary stop={stop} estimate={estimate} />
      </Card>
    </Section>
  );
}
