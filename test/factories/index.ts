export * from "./catalogues";
export * from "./imports";
export * from "./queuedRecords";
export * from "./records";
export * from "./time";
