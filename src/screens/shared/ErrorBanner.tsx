import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { describeError } from "@/features/errors/errorMessages";
import { useTranslation } from "@/locales/useTranslation";

/** The failure of a mutation, shown above its button. Renders nothing while `error` is null. */
export function ErrorBanner({ error, title }: { error: Error | null; title?: string }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return <Banner tone="danger" {...describeError(error, title ?? t("common.saveFailed"), t)} />;
}
