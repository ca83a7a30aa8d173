import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import type {
  ImportFieldName,
  ImportJob,
  ImportPreview,
  ImportResourceType,
} from "@/api/generated";
import { useDevice } from "@/device/Device";
import type { LocalFile } from "@/device/types";

import {
  assignColumn,
  type ColumnMapping,
  isMappingPreviewed,
  readColumnMapping,
} from "./columnMapping";
import { requireUploadableSize } from "./fileErrors";
import { useImportUpload } from "./useImportUpload";

export interface ImportDraft {
  step: "columns" | "review";
  file: LocalFile;
  /** In the `review` step, it reflects `mapping`. */
  preview: ImportPreview;
  mapping: ColumnMapping;
}

type ImportState = { step: "file" } | ImportDraft | { step: "job"; job: ImportJob };

/** The asynchronous transitions reject on failure, and then leave `state` unchanged. */
export interface ImportFlow {
  state: ImportState;
  resourceType: ImportResourceType;
  setResourceType: (resourceType: ImportResourceType) => void;
  pickFile: () => Promise<void>;
  setColumn: (draft: ImportDraft, fieldName: ImportFieldName, column: string | null) => void;
  reviewRows: (draft: ImportDraft) => Promise<void>;
  startImport: (draft: ImportDraft) => Promise<void>;
  restartFlow: () => void;
}

export function useImportFlow(initialResourceType: ImportResourceType): ImportFlow {
  const { pickers } = useDevice();
  const [resourceType, setResourceType] = useState(initialResourceType);
  const [state, setState] = useState<ImportState>({ step: "file" });
  const { fetchPreview, createJob } = useImportUpload(resourceType);

  usePreventRemove(state.step === "columns" || state.step === "review", () => {
    setState(state.step === "review" ? { ...state, step: "columns" } : { step: "file" });
  });

  async function pickFile(): Promise<void> {
    const file = await pickers.pickSpreadsheet();
    if (!file) return;
    requireUploadableSize(file);
    const preview = await fetchPreview(file, {});
    // Reverts a change of type during the upload, which `preview` does not reflect.
    setResourceType(resourceType);
    setState({ step: "columns", file, preview, mapping: readColumnMapping(preview) });
  }

  async function reviewRows(draft: ImportDraft): Promise<void> {
    const { file, mapping } = draft;
    const preview = isMappingPreviewed(mapping, draft.preview)
      ? draft.preview
      : await fetchPreview(file, mapping);
    // Discards the preview if the admin has gone back or changed the mapping during the upload.
    setState((current) => (current === draft ? { ...draft, step: "review", preview } : current));
  }

  return {
    state,
    resourceType,
    setResourceType,
    pickFile,
    setColumn: (draft, fieldName, column) =>
      setState({ ...draft, mapping: assignColumn(draft.mapping, fieldName, column) }),
    reviewRows,
    startImport: async ({ file, mapping }) =>
      setState({ step: "job", job: await createJob(file, mapping) }),
    restartFlow: () => setState({ step: "file" }),
  };
}
