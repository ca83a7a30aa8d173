import type { ImportResourceType } from "@/api/generated";
import type { Translate } from "@/locales/translator";

import { getButton, openCatalogue } from "./adminSteps";
import type { Phone } from "./Phone";

/** Starts on Manage. */
export async function openImport(phone: Phone, t: Translate, resourceType: ImportResourceType) {
  await openCatalogue(phone, t, resourceType);
  await getButton(phone, t("manage.list.import")).click();
}

/** Picks a file in Latin-1, as Excel on Windows saves it. */
export function pickCsvFile(phone: Phone, t: Translate, name: string, lines: string[]) {
  const file = { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n"), "latin1") };
  return phone.pickFile(getButton(phone, t("imports.file.choose")), file);
}
