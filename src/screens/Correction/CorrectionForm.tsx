import { type ReactNode, useState } from "react";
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
import type { PersonDay } from "@/features/personDay/personDay";
import { useCorrectionSave } from "@/features/personDay/useCorrectionSave";
import { useProfile } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { EditorScreen } from "@/screens/shared/Catalogue/EditorScreen";

import { CorrectionSummary } from "./CorrectionSummary";
import { type CorrectionValues, TimeField } from "./TimeField";

const MAX_REASON_LENGTH = 1000;

interface Props {
  day: PersonDay;
  personName: string | undefined;
}

export function CorrectionForm({ day: { userId, date, shift }, personName }: Props): ReactNode {
  const { t } = useTranslation();
  const saveCorrection = useCorrectionSave();
  const timeZone = useProfile().organisation.timezone;
  // Fixed at mount: after a live update, an untouched field would otherwise count as changed.
  const [target] = useState<CorrectionTarget>({ userId, date, shift, timeZone });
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
