import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { useTranslation } from "@/locales/useTranslation";

import type { Action } from "./Banner";
import { EmptyState } from "./EmptyState";

/** The empty state of a search, as opposed to that of a list with nothing set up. */
export function NoMatchesState({
  message,
  action,
}: {
  message?: string;
  action?: Action;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t("common.noMatches.title")}
      message={message ?? t("common.noMatches.message")}
      action={action}
    />
  );
}
