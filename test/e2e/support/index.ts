export { expect } from "@playwright/test";

export { moveNorth } from "@dev/preview/panel/positionPresets";

export * from "./defaults";
export { test } from "./fixtures";
export type { Phone } from "./Phone";
export { buildTimestamp } from "./TestClock";
export type { TestOrganisation } from "./TestOrganisation";
