import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import { ScrollContent } from "@/components/ScrollContent";
import { requireText } from "@/features/catalogue/fieldRules";
import { useEditor } from "@/features/catalogue/useEditor";
import {
  buildCorrection,
  type CorrectionTarget,
  getShiftTimes,
} from "@/features/personDay/correction";
import { useCorrectionSave } from "@/features/personDay/useCorrectionSave";
import { MAX_REASON_LENGTH } from "@/features/visits/checkInRules";
import { useTranslation } from "@/locales/useTranslation";
import { EditorScreen } from "@/screens/shared/Catalogue/EditorScreen";

import { CorrectionSummary } from "./CorrectionSummary";
import { type CorrectionValues, TimeField } from "./TimeField";

interface Props {
  target: CorrectionTarget;
  personName: string | undefined;
}

export function CorrectionForm({ target, personName }: Props): ReactNode {
  const { t } = useTranslation();
  const saveCorrection = useCorrectionSave();
  const form = useForm<CorrectionValues>({
    defaultValues: { ...getShiftTimes(target), reason: "" },
  });
  const { control } = form;
  const [clockIn, clockOut] = useWatch({ control, name: ["clockIn", "clockOut"] });
  const editor = useEditor({
    form,
    async saveValues({ reason, ...times }) {
      await saveCorrection(buildCorrection(times, reason, target));
      return t("personDay.correction.saved");
    },
  });

  return (
    <EditorScreen
      title={t("personDay.correction.title")}
      editor={editor}
      saveLabel={t("personDay.correction.save")}
    >
      <ScrollContent>
        <CorrectionSummary personName={personName} target={target} times={{ clockIn, clockOut }} />
        <TimeField control={control} name="clockIn" target={target} />
        <TimeField control={control} name="clockOut" target={target} />
        <FormTextField
          control={control}
          name="reason"
          rules={requireText(t("personDay.correction.reasonRequired"))}
          label={t("personDay.correction.reason")}
          placeholder={t("personDay.correction.reasonPlaceholder")}
          hint={t("personDay.correction.reasonHint")}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      </ScrollContent>
    </EditorScreen>
  );
}
