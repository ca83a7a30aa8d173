import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi, useProfile } from "@/features/session/useSession";
import type { CalendarDate } from "@/lib/dates";

import type { CorrectionTarget } from "./correction";
import { fetchAttendance } from "./personDay";

export function useCorrectionTarget(
  userId: string,
  date: CalendarDate,
): UseQueryResult<CorrectionTarget> {
  const api = useApi();
  const timeZone = useProfile().organisation.timezone;
  return useQuery({
    queryKey: ["correctionTarget", userId, date],
    async queryFn() {
      const { shift } = await fetchAttendance(api, userId, date, timeZone);
      return { userId, date, shift, timeZone };
    },
    // Fetched once per form: a cached shift could hide a newer clock-out, and after a refetch an
    // untouched field would count as changed.
    gcTime: 0,
    staleTime: "static",
  });
}
