import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SkeletonList } from "@/components/Skeleton";
import { useOrganisationSummary } from "@/features/organisation/useOrganisationSummary";

import { useAudience } from "./useAudience";

const START_PATHS = { anonymous: "/sign-in", worker: "/home", supervisor: "/team" } as const;

/** An organisation without a route schedule is still being set up, so it opens on Manage. */
function AdminStart(): ReactNode {
  const summary = useOrganisationSummary();
  if (summary.isPending) {
    return (
      <Screen>
        <ScrollContent>
          <SkeletonList />
        </ScrollContent>
      </Screen>
    );
  }
  return <Redirect href={summary.data?.scheduleCount === 0 ? "/manage" : "/team"} />;
}

export function StartScreen(): ReactNode {
  const audience = useAudience();
  return audience === "admin" ? <AdminStart /> : <Redirect href={START_PATHS[audience]} />;
}
