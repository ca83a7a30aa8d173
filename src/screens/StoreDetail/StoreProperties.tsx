import type { ReactNode } from "react";

import type { Store } from "@/api/generated";
import { PropertyList } from "@/components/PropertyList";
import { Section } from "@/components/Section";
import { useFormatter } from "@/features/session/useSession";
import { useCatalogue } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";

export function StoreProperties({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const zone = useCatalogue("zones").find(({ id, active }) => id === store.zoneId && active);
  return (
    <Section title={t("stores.detail.properties")}>
      <PropertyList
        properties={[
          { label: t("stores.filters.zone"), value: zone?.name },
          { label: t("stores.detail.code"), value: store.code },
          { label: t("stores.detail.radius"), value: formatDistance(store.radiusM) },
        ]}
      />
    </Section>
  );
}
