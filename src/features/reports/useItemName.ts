import { useItemsByIds } from "@/features/catalogue/useItemsByIds";
import { useTranslation } from "@/locales/useTranslation";

/** Returns the name of the person or store that a filter selects, or undefined without `id`. */
export function useItemName(
  catalogue: "users" | "stores",
  id: string | null | undefined,
): string | undefined {
  const { t } = useTranslation();
  const query = useItemsByIds(catalogue, id ? [id] : []);
  if (!id) return undefined;
  return query.data?.get(id)?.name ?? t(`reports.filters.${catalogue}.selected`);
}
