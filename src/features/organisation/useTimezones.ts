import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Timezone } from "@/api/generated";
import { useApi } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

/** Loads the time zones, in alphabetical order. The phone's `Intl` cannot list them. */
export function useTimezones({ enabled = true } = {}): UseQueryResult<Timezone[]> {
  const api = useApi();
  const { language } = useTranslation();
  return useQuery({
    queryKey: ["timezones", language],
    queryFn: async () => {
      const { timezones } = (await api.listTimezones({ query: { language } })).data;
      const collator = new Intl.Collator(language);
      return timezones.sort((first, second) => collator.compare(first.label, second.label));
    },
    staleTime: "static",
    enabled,
  });
}
