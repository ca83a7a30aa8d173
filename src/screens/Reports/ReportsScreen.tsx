import type { ReactNode } from "react";

import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useTranslation } from "@/locales/useTranslation";

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t("tabs.reports")} />}>{null}</Screen>;
}
