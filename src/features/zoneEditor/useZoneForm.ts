import { useForm, type UseFormReturn } from "react-hook-form";

import type { Zone } from "@/api/generated";

type ZoneFormValues = Pick<Zone, "name" | "polygon">;

export type ZoneForm = UseFormReturn<ZoneFormValues>;

export function useZoneForm(zone: Zone | null): ZoneForm {
  return useForm<ZoneFormValues>({
    defaultValues: { name: zone?.name ?? "", polygon: zone?.polygon ?? [] },
  });
}
