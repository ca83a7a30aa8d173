export * from "./catalogues";
export * from "./queuedRecords";
export * from "./records";
export * from "./time";
