import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TabHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SkeletonBlock, SkeletonList } from "@/components/Skeleton";
import { useProfile } from "@/features/session/useSession";
import { useTeam } from "@/features/team/useTeam";
import { useTranslation } from "@/locales/useTranslation";
import { QueryFallback, StaleDataBanner } from "@/screens/shared/QueryStates";

import { PushPrompt } from "./PushPrompt";
import { TeamOverview } from "./TeamOverview";

function EmptyTeamState({ onRefresh }: { onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useProfile().user.role === "admin";
  return (
    <EmptyState
      icon={Users}
      title={t("team.empty.title")}
      message={t(isAdmin ? "team.empty.adminMessage" : "team.empty.supervisorMessage")}
      action={
        isAdmin
          ? { label: t("team.empty.manage"), onPress: () => router.navigate("/manage") }
          : { label: t("team.empty.refresh"), onPress: onRefresh }
      }
    />
  );
}

function TeamSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={300} />
      <SkeletonList rowCount={4} />
    </>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTeam();

  if (query.data?.length) {
    return (
      <>
        <TeamOverview members={query.data} query={query} />
        <PushPrompt />
      </>
    );
  }

  return (
    <Screen header={<TabHeader title={t("team.title")} />}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        {query.data ? (
          <EmptyTeamState onRefresh={query.refetch} />
        ) : (
          <QueryFallback query={query} skeleton={<TeamSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
