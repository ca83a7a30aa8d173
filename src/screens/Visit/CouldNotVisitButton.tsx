import CircleSlash from "lucide-react-native/icons/circle-slash";
import { type ReactNode, useRef, useState } from "react";
import { useForm } from "react-hook-form";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useNotice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

import { ReasonField, type ReasonValues } from "./ReasonField";

const QUICK_REASONS = ["closed", "refused", "noTime"] as const;

interface Props {
  /** Names the drafts that saving drops. */
  unsavedWarning?: string | null;
  onSave: (reason: string) => Promise<void>;
}

/** Opens a sheet that asks for the reason. A typed reason is still there when it is reopened. */
export function CouldNotVisitButton({ unsavedWarning, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const showNotice = useNotice();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { control, handleSubmit } = useForm<ReasonValues>({ defaultValues: { reason: "" } });
  // The sheet's button can still be pressed while it slides away.
  const isSaved = useRef(false);

  const saveReason = useAsyncAction(async ({ reason }: ReasonValues) => {
    if (isSaved.current) return;
    await onSave(reason);
    isSaved.current = true;
    setSheetOpen(false);
    showNotice("success", t("visit.skip.saved"));
  });

  return (
    <>
      <Button
        fill
        compact
        variant="secondary"
        icon={CircleSlash}
        label={t("visit.skip.action")}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <Sheet title={t("visit.skip.title")} onClose={() => setSheetOpen(false)}>
          <Text color="textSecondary">{t("visit.skip.message")}</Text>
          <ReasonField
            control={control}
            quickReasons={QUICK_REASONS.map((name) => t(`visit.skip.reasons.${name}`))}
          />
          {unsavedWarning ? (
            <Banner tone="warning" title={t("visit.unsaved.title")} message={unsavedWarning} />
          ) : null}
          <ErrorBanner error={saveReason.error} />
          <Button
            label={t("visit.skip.confirm")}
            busy={saveReason.pending}
            onPress={handleSubmit(saveReason.run)}
          />
        </Sheet>
      )}
    </>
  );
}
