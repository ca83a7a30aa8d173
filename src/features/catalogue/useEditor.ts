import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";

import { RequestError, type RequestErrorCode } from "@/api/RequestError";
import { useNotice } from "@/components/Notice";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { describeErrorCode } from "@/features/errors/errorMessages";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useTranslation } from "@/locales/useTranslation";

interface Options<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Resolves to false to cancel the save. */
  confirmSave?: (values: Values) => Promise<boolean>;
  /** Sends valid values to the server, and resolves to the text of the success notice. */
  saveValues: (values: Values) => Promise<string>;
  /** Server errors that are shown under a field instead of in the banner. */
  fieldsByErrorCode?: Partial<Record<RequestErrorCode, FieldPath<Values>>>;
}

export interface Editor {
  submitForm: () => Promise<void>;
  saving: boolean;
  saveError: Error | null;
  /** Shows `notice`, invalidates every query and goes back without asking about changes. */
  finishEditing: (notice: string) => void;
}

/** Saves a form, and asks before its unsaved changes are discarded. */
export function useEditor<Values extends FieldValues>({
  form,
  confirmSave,
  saveValues,
  fieldsByErrorCode = {},
}: Options<Values>): Editor {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showNotice = useNotice();
  const { isDirty } = useFormState({ control: form.control });
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  // Keeps the button busy during the closing transition, where a tap would save a duplicate.
  const [finished, setFinished] = useState(false);

  function finishEditing(notice: string): void {
    setFinished(true);
    showNotice("success", notice);
    void queryClient.invalidateQueries();
  }

  // An effect, because the editor may have closed already: by going back, or by a change of role.
  const closeEditor = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (finished) closeEditor();
  }, [finished]);

  const save = useAsyncAction(async (values: Values) => {
    if (confirmSave && !(await confirmSave(values))) return;
    try {
      finishEditing(await saveValues(values));
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const fieldName = fieldsByErrorCode[error.code];
      if (!fieldName) throw error;
      const message = describeErrorCode(error.code, t);
      form.setError(fieldName, { message }, { shouldFocus: true });
    }
  });

  return {
    submitForm: form.handleSubmit(save.run),
    saving: save.pending || finished,
    saveError: save.error,
    finishEditing,
  };
}
