export * from "./catalogues";
export * from "./records";
export * from "./time";
