import { useFormatter } from "@/features/session/useSession";
import type { TranslationKey } from "@/locales/translator";
import { useTranslation } from "@/locales/useTranslation";

/** Shown for a figure that is loading or undefined, such as the coverage of no stops. */
export const MISSING_VALUE = "–";

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${percent}%`;
}

/** Returns a function that translates a plural text whose `{{number}}` is the formatted count. */
export function useCountFormatter(): (key: TranslationKey, count: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (key, count) => t(key, { count, number: formatNumber(count) });
}
