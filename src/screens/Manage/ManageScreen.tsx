import type { ReactNode } from "react";

import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useTranslation } from "@/locales/useTranslation";

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t("tabs.manage")} />}>{null}</Screen>;
}
