import type { ReactNode } from "react";

import type { Store } from "@/api/generated";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { joinDetails } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";

export function StoreHeading({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { stops } = useTodayRoute();
  const stop = stops.find(({ storeId }) => storeId === store.id);
  const stopText = stop
    ? t("visit.stop", { number: stop.seq, total: stops.length })
    : t("visit.unplanned");
  return (
    <Column gap="xxs">
      <Text role="heading" variant="heading" numberOfLines={3}>
        {store.name}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails([stopText, store.address])}
      </Text>
    </Column>
  );
}
