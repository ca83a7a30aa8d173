import type { ImportFieldName, ImportPreview } from "@/api/generated";

/** Maps every field of the resource to a column's header, or to null. */
export type ColumnMapping = ImportPreview["columnMapping"];

/** The server suggests a column for an omitted field, so unmapped fields become explicit nulls. */
export function readColumnMapping({ fields, columnMapping }: ImportPreview): ColumnMapping {
  return Object.fromEntries(fields.map(({ name }) => [name, columnMapping[name] ?? null]));
}

/** Maps `fieldName` to `column`, and unmaps the field that had that column. */
export function assignColumn(
  mapping: ColumnMapping,
  fieldName: ImportFieldName,
  column: string | null,
): ColumnMapping {
  const entries = Object.entries(mapping).map(([name, header]) => [
    name,
    header === column ? null : header,
  ]);
  return { ...Object.fromEntries(entries), [fieldName]: column };
}

export function isMappingComplete(mapping: ColumnMapping, { fields }: ImportPreview): boolean {
  return fields.every(({ name, required }) => !required || mapping[name] !== null);
}

export function isMappingPreviewed(mapping: ColumnMapping, preview: ImportPreview): boolean {
  const previewedMapping = readColumnMapping(preview);
  return preview.fields.every(({ name }) => mapping[name] === previewedMapping[name]);
}
