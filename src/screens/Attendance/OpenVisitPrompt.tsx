import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { LocalVisit } from "@/features/workerData/workerRecords";
import { useTranslation } from "@/locales/useTranslation";

export function OpenVisitPrompt({ visit }: { visit: LocalVisit }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        title={t("attendance.openVisit.title")}
        message={t("attendance.openVisit.message")}
      />
      <Button
        label={t("attendance.openVisit.action")}
        onPress={() => router.replace(`/store/${visit.storeId}/visit`)}
      />
    </>
  );
}
