import type { ReactNode } from "react";

import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SkeletonList } from "@/components/Skeleton";
import { useCorrectionTarget } from "@/features/personDay/useCorrectionTarget";
import { usePerson } from "@/features/personDay/usePerson";
import { usePersonDayParams } from "@/features/personDay/usePersonDay";
import { useTranslation } from "@/locales/useTranslation";
import { QueryFallback } from "@/screens/shared/QueryStates";

import { CorrectionForm } from "./CorrectionForm";

export function CorrectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId, date } = usePersonDayParams();
  const query = useCorrectionTarget(userId, date);
  const person = usePerson(userId);

  if (query.data) return <CorrectionForm target={query.data} personName={person?.name} />;

  return (
    <Screen header={<StackHeader title={t("personDay.correction.title")} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<SkeletonList rowCount={3} />} />
      </ScrollContent>
    </Screen>
  );
}
