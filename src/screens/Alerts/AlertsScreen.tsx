import type { ReactNode } from "react";

import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useTranslation } from "@/locales/useTranslation";

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t("tabs.alerts")} />}>{null}</Screen>;
}
