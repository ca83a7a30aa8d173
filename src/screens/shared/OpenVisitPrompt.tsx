import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  storeId: string;
  message: string | undefined;
}

/** Replaces a screen's action while the visit to the store `storeId` is still open. */
export function OpenVisitPrompt({ storeId, message }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" title={t("attendance.openVisit.title")} message={message} />
      <Button
        label={t("attendance.openVisit.action")}
        onPress={() => router.replace(`/store/${storeId}/visit`)}
      />
    </>
  );
}
