import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { VisitDetail } from "@/api/generated";
import { fetchItemsByIds } from "@/features/catalogue/useItemsByIds";
import { buildVisitQueryKey } from "@/features/live/queryKeys";
import { useApi } from "@/features/session/useSession";

import { type AnswerRow, buildAnswerRows, listProductIds } from "./answerRows";

export function useVisitDetail(
  visitId: string,
): UseQueryResult<{ visit: VisitDetail; answerRows: AnswerRow[] }> {
  const api = useApi();
  return useQuery({
    queryKey: buildVisitQueryKey(visitId),
    async queryFn() {
      const { data: visit } = await api.getVisit({ path: { id: visitId } });
      const productById = await fetchItemsByIds(api, "products", listProductIds(visit));
      return { visit, answerRows: buildAnswerRows(visit, productById) };
    },
  });
}
