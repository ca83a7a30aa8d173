import type { ImportResourceType } from "@/api/generated";
import { downloadSpreadsheet } from "@/features/exports/downloadSpreadsheet";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Downloads a template in the user's language, and opens the share sheet with it. */
export function useTemplateSharing(resourceType: ImportResourceType): AsyncAction<void> {
  const session = useSession();
  const { t, language } = useTranslation();
  return useAsyncAction(async () => {
    const file = await downloadSpreadsheet(session, {
      url: `/imports/template?resourceType=${resourceType}&format=xlsx&language=${language}`,
      name: `${t(`manage.catalogues.${resourceType}`)}.xlsx`,
      mimeType: XLSX_MIME_TYPE,
    });
    await session.device.system.shareFile(file);
  });
}
