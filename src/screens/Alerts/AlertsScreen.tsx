import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import type { Breach } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useCurrentTime } from "@/device/useCurrentTime";
import { useBreaches } from "@/features/alerts/useBreaches";
import { useFormatter, useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { LiveModeBadge } from "@/screens/shared/LiveModeBadge";
import { PagedCardList } from "@/screens/shared/PagedCardList";

import { BreachRow } from "./BreachRow";
import { PushBanner } from "./PushBanner";

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const nowMs = useCurrentTime();
  const breaches = useBreaches();

  function getSectionTitle({ state, date }: Breach): string {
    if (state === "open") return t("alerts.openSection");
    return date === today ? t("alerts.todaySection") : formatDate(date, "longDate");
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t("tabs.alerts")}
          trailing={<LiveModeBadge error={breaches.query.error} />}
        />
      }
    >
      <PagedCardList
        pagedQuery={breaches}
        getKey={(breach) => breach.id}
        getSectionTitle={getSectionTitle}
        renderRow={(breach) => <BreachRow breach={breach} nowMs={nowMs} />}
        header={
          <>
            <PushBanner />
            {breaches.items[0]?.state === "closed" && (
              <Banner tone="success" icon={ShieldCheck} title={t("alerts.noneOpen")} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t("alerts.empty.title")}
            message={t("alerts.empty.message")}
            action={{ label: t("alerts.empty.action"), onPress: () => router.navigate("/team") }}
          />
        }
      />
    </Screen>
  );
}
