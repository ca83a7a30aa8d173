import type { ImportJob, ImportPreview, ImportResourceType, ImportUpload } from "@/api/generated";
import { MULTIPART_OPTIONS } from "@/api/multipart";
import type { LocalFile } from "@/device/types";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import type { ColumnMapping } from "./columnMapping";

interface ImportRequests {
  fetchPreview: (file: LocalFile, mapping: ColumnMapping) => Promise<ImportPreview>;
  createJob: (file: LocalFile, mapping: ColumnMapping) => Promise<ImportJob>;
}

export function useImportUpload(resourceType: ImportResourceType): ImportRequests {
  const { api, device } = useSession();
  const { language } = useTranslation();
  // The language of the invitations that an import of users sends.
  const headers = { ...MULTIPART_OPTIONS.headers, "Accept-Language": language };
  const options = { ...MULTIPART_OPTIONS, headers };

  async function buildBody(file: LocalFile, mapping: ColumnMapping): Promise<ImportUpload> {
    const filePart = await device.files.createMultipartPart(file);
    return { resourceType, file: filePart, columnMapping: JSON.stringify(mapping) };
  }

  return {
    fetchPreview: async (file, mapping) =>
      (await api.previewImport({ ...options, body: await buildBody(file, mapping) })).data,
    createJob: async (file, mapping) =>
      (await api.createImport({ ...options, body: await buildBody(file, mapping) })).data,
  };
}
