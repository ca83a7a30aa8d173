import { router } from "expo-router";
import type { ReactNode } from "react";

import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SkeletonBlock, SkeletonList } from "@/components/Skeleton";
import { usePerson } from "@/features/personDay/usePerson";
import { usePersonDay, usePersonDayParams } from "@/features/personDay/usePersonDay";
import { useTranslation } from "@/locales/useTranslation";
import { QueryFallback } from "@/screens/shared/QueryStates";

import { DateChip } from "./DateChip";
import { DayContent } from "./DayContent";
import { MAP_THUMBNAIL_HEIGHT } from "./DayMap";

function DaySkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={MAP_THUMBNAIL_HEIGHT} />
      <SkeletonBlock height={78} />
      <SkeletonList rowCount={4} />
    </>
  );
}

export function PersonDayScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId, date } = usePersonDayParams();
  const query = usePersonDay(userId, date);
  const person = usePerson(userId);

  return (
    <Screen
      header={
        <StackHeader
          title={person?.name ?? t("personDay.title")}
          trailing={
            <DateChip date={date} onChange={(newDate) => router.setParams({ date: newDate })} />
          }
        />
      }
    >
      {query.data ? (
        <DayContent day={query.data} person={person} query={query} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<DaySkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
