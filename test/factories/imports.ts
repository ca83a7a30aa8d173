import type { ImportJob, ImportPreview, ImportRowError } from "@/api/generated";

export const ROW_ERROR: ImportRowError = {
  row: 4,
  field: "radiusM",
  column: "Radio",
  value: "1,500",
  code: "ambiguous_number",
  message: "the separator may mark thousands or decimals",
};

/** By default, three valid stores. The column "Sucursal" and the field `chain` are unmapped. */
export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    worksheetName: null,
    totalCount: 3,
    createdCount: 2,
    updatedCount: 1,
    errorCount: 0,
    errors: [],
    columns: ["Clave", "Nombre", "Sucursal"],
    sampleValues: { Clave: ["001", "002"], Nombre: ["Alameda", "Roma"], Sucursal: [] },
    columnMapping: { code: "Clave", name: "Nombre" },
    fields: [
      { name: "code", required: false },
      { name: "name", required: true },
      { name: "chain", required: false },
    ],
    missingFields: [],
    ...overrides,
  };
}

export function buildImportJob(overrides: Partial<ImportJob> = {}): ImportJob {
  return {
    id: "5f0c1f0e-7d0b-4a53-9a55-0c5d1a2b3c4d",
    resourceType: "stores",
    status: "running",
    processedCount: 0,
    totalCount: 3,
    errorCode: null,
    errorMessage: null,
    createdAt: "2026-03-16T15:00:00Z",
    createdCount: 0,
    updatedCount: 0,
    errorCount: 0,
    errors: [],
    ...overrides,
  };
}
