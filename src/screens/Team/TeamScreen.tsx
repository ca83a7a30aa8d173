import type { ReactNode } from "react";

import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useTranslation } from "@/locales/useTranslation";

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t("tabs.team")} />}>{null}</Screen>;
}
