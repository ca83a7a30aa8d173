import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { Organisation } from "@/api/generated";
import { useApi } from "@/features/session/useSession";

export const SETTING_RANGES = {
  lateToleranceMin: { min: 0, max: 720 },
  averageSpeedKmh: { min: 1, max: 150 },
  pingRetentionDays: { min: 1, max: 3650 },
};

export type OrganisationForm = UseFormReturn<Record<Exclude<keyof Organisation, "id">, string>>;

/** Loads the current settings. Another admin may have changed those in the stored profile. */
export function useEditedOrganisation(): UseQueryResult<Organisation> {
  const api = useApi();
  return useQuery({
    queryKey: ["organisation", "edited"],
    queryFn: async () => (await api.getOrganisation()).data,
    gcTime: 0,
  });
}

export function useOrganisationForm(organisation: Organisation): OrganisationForm {
  return useForm({
    defaultValues: {
      name: organisation.name,
      timezone: organisation.timezone,
      workdayStart: organisation.workdayStart,
      lateToleranceMin: String(organisation.lateToleranceMin),
      averageSpeedKmh: String(organisation.averageSpeedKmh),
      pingRetentionDays: String(organisation.pingRetentionDays),
    },
  });
}
