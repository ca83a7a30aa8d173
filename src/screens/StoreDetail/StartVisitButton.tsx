import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useTranslation } from "@/locales/useTranslation";
import { openStoreVisit } from "@/screens/shared/links";

interface Props {
  storeId: string;
  unplanned: boolean;
  visitOpen: boolean;
}

export function StartVisitButton({ storeId, unplanned, visitOpen }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {unplanned && !visitOpen && (
        <Text variant="caption" color="textSecondary" align="center">
          {t("stores.detail.unplannedNote")}
        </Text>
      )}
      <Button
        label={t(visitOpen ? "stores.detail.continueVisit" : "stores.detail.startVisit")}
        onPress={() => openStoreVisit(storeId)}
      />
    </>
  );
}
