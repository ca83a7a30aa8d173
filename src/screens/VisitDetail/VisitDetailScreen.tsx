import { useLocalSearchParams } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { CardList } from "@/components/CardList";
import { StackHeader } from "@/components/Header";
import { Column } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { SkeletonBlock, SkeletonList } from "@/components/Skeleton";
import { useVisitDetail } from "@/features/visitDetail/useVisitDetail";
import { useTranslation } from "@/locales/useTranslation";
import { QueryFallback, StaleDataBanner } from "@/screens/shared/QueryStates";

import { AnswerListRow } from "./AnswerListRow";
import { CheckInCard } from "./CheckInCard";
import { VisitSummary } from "./VisitSummary";

function VisitSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <SkeletonBlock height={170} />
      <SkeletonBlock height={200} />
      <SkeletonList rowCount={3} />
    </Column>
  );
}

export function VisitDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const query = useVisitDetail(visitId);
  const visit = query.data?.visit;

  return (
    <Screen header={<StackHeader title={t("visitDetail.title")} />}>
      <CardList
        items={query.data?.answerRows ?? []}
        getKey={(row) => row.key}
        getSectionTitle={(row) => row.sectionTitle}
        renderRow={(row) => <AnswerListRow row={row} />}
        header={
          visit && (
            <>
              <StaleDataBanner query={query} />
              <VisitSummary visit={visit} />
              <CheckInCard visit={visit} />
            </>
          )
        }
        empty={
          visit ? (
            <Banner
              tone="neutral"
              icon={ClipboardList}
              title={t("visitDetail.noAnswers.title")}
              message={t("visitDetail.noAnswers.message")}
            />
          ) : (
            <QueryFallback query={query} skeleton={<VisitSkeleton />} />
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
