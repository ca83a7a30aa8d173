import { useFormatter } from "@/features/session/useSession";
import { MISSING_VALUE } from "@/lib/text";
import type { TranslationKey } from "@/locales/translator";
import { useTranslation } from "@/locales/useTranslation";

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${percent}%`;
}

/** Returns a function that translates a plural text whose `{{number}}` is the formatted count. */
export function useCountFormatter(): (key: TranslationKey, count: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (key, count) => t(key, { count, number: formatNumber(count) });
}
