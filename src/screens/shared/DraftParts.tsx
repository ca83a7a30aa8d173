import ClipboardX from "lucide-react-native/icons/clipboard-x";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { FormField } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { navigateBack, StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import type { DraftManager } from "@/features/visits/DraftManager";
import { useCatalogue } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";

import { ErrorBanner } from "./ErrorBanner";
import { FieldList } from "./FieldInputs/FieldList";

/** Stands in for a form or survey whose visit is not in progress. */
export function DraftUnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("visit.title")} />}>
      <ScrollContent>
        <EmptyState
          icon={ClipboardX}
          tone="neutral"
          title={t("visit.draft.unavailableTitle")}
          message={t("visit.draft.unavailableMessage")}
          action={{ label: t("common.close"), onPress: navigateBack }}
        />
      </ScrollContent>
    </Screen>
  );
}

interface Props {
  manager: DraftManager;
}

export function DraftFields({ manager, fields }: Props & { fields: FormField[] }): ReactNode {
  const { t } = useTranslation();
  const products = useCatalogue("products");
  const { kind, submission, draft } = manager.task;
  const versionChanged = submission !== undefined && submission.version !== draft.version;
  return (
    <FieldList
      fields={fields}
      products={products}
      editor={manager.editor}
      layout={kind === "survey" ? "question" : "cards"}
      header={
        versionChanged && (
          <Banner
            tone="accent"
            title={t("visit.draft.changedTitle")}
            message={t("visit.draft.changedMessage")}
          />
        )
      }
    />
  );
}

/** The failure of the user's own action, or else that of the automatic save. */
export function DraftErrorBanner({ manager, error }: Props & { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const autosaveFailed = useStore(manager.state, (state) => state.status === "failed");
  if (error || !autosaveFailed) return <ErrorBanner error={error} />;
  return (
    <Banner
      tone="warning"
      title={t("visit.draft.failedTitle")}
      message={t("visit.draft.failedMessage")}
    />
  );
}
