import type { UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListGroup } from "@/components/ListGroup";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { useBackHandler } from "@/components/useBackHandler";
import { useCurrentTime } from "@/device/useCurrentTime";
import { isAbsent, type PersonDay } from "@/features/personDay/personDay";
import { useDayHistory } from "@/features/personDay/useDayHistory";
import type { Person } from "@/features/personDay/usePerson";
import { useFormatter, useProfile, useToday } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { openCorrection } from "@/screens/shared/links";
import { StaleDataBanner } from "@/screens/shared/QueryStates";

import { DayFigures } from "./DayFigures";
import { DayMap } from "./DayMap";
import { RemainingStops } from "./RemainingStops";
import { TimelineRow } from "./TimelineRow";

interface Props {
  day: PersonDay;
  person: Person | undefined;
  query: UseQueryResult;
}

export function DayContent({ day, person, query }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { user } = useProfile();
  const today = useToday();
  const nowMs = useCurrentTime();
  const { track, timeline } = useDayHistory(day, nowMs);
  const [mapExpanded, setMapExpanded] = useState(false);
  const mayCorrect = user.role === "admin" || user.id !== day.userId;
  const onCorrect = mayCorrect ? () => openCorrection(day.userId, day.date) : undefined;
  const absent = isAbsent(day, today);
  useBackHandler(() => setMapExpanded(false), useIsFocused() && mapExpanded);

  const map = (
    <DayMap
      day={day}
      track={track}
      person={person}
      nowMs={nowMs}
      expanded={mapExpanded}
      onToggleExpanded={() => setMapExpanded(!mapExpanded)}
    />
  );
  if (mapExpanded) return map;

  return (
    <ScrollContent onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {timeline.length === 0 ? (
        <EmptyState
          icon={CalendarOff}
          tone={absent ? "danger" : "neutral"}
          title={t(absent ? "reports.flags.absent.label" : "personDay.empty.title")}
          message={t(absent ? "reports.flags.absent.description" : "personDay.empty.message")}
        />
      ) : (
        <>
          {map}
          <DayFigures day={day} today={today} nowMs={nowMs} />
          <Section title={formatDate(day.date, "longDate")}>
            <ListGroup>
              {timeline.map((entry) => (
                <TimelineRow
                  key={entry.key}
                  entry={entry}
                  day={day}
                  today={today}
                  nowMs={nowMs}
                  onCorrect={onCorrect}
                />
              ))}
            </ListGroup>
          </Section>
        </>
      )}
      <RemainingStops day={day} dayEnded={day.date < today} />
      {onCorrect && (
        <Button
          variant="secondary"
          icon={PencilLine}
          label={t("personDay.correction.title")}
          onPress={onCorrect}
        />
      )}
    </ScrollContent>
  );
}
