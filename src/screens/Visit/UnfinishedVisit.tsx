import ClockAlert from "lucide-react-native/icons/clock-alert";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  storeName: string;
  onStartVisit: () => void;
}

/** Replaces a visit that was still open when its day ended. */
export function UnfinishedVisit({ storeName, onStartVisit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("visit.title")} />}>
      <ScrollContent>
        <EmptyState
          icon={ClockAlert}
          tone="warning"
          title={t("visit.unfinished.title")}
          message={t("visit.unfinished.message", { store: storeName })}
          action={{ label: t("visit.unfinished.action"), onPress: onStartVisit }}
        />
      </ScrollContent>
    </Screen>
  );
}
