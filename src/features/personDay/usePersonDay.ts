import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { useLocalSearchParams } from "expo-router";

import { buildPersonDayQueryKey } from "@/features/live/queryKeys";
import { useApi, useProfile, useToday } from "@/features/session/useSession";
import { type CalendarDate, toCalendarDate } from "@/lib/dates";

import { fetchPersonDay, type PersonDay } from "./personDay";

/** Reads the screen's URL. A missing or malformed `date` means today. */
export function usePersonDayParams(): { userId: string; date: CalendarDate } {
  const { userId, date = "" } = useLocalSearchParams<{ userId: string; date?: string }>();
  const today = useToday();
  const parsedDate = parseISO(date);
  return { userId, date: isValid(parsedDate) ? toCalendarDate(parsedDate) : today };
}

export function usePersonDay(userId: string, date: CalendarDate): UseQueryResult<PersonDay> {
  const api = useApi();
  const { timezone } = useProfile().organisation;
  return useQuery({
    queryKey: buildPersonDayQueryKey(userId, date),
    queryFn: () => fetchPersonDay(api, userId, date, timezone),
  });
}
