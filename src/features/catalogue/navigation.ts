import { router } from "expo-router";

import type { ImportResourceType } from "@/api/generated";

import type { CatalogueName } from "./catalogues";

export const NEW_ITEM_ID = "new";

export function openCatalogue(catalogue: CatalogueName): void {
  router.push(`/admin/${catalogue}`);
}

export function openEditor(catalogue: CatalogueName, itemId = NEW_ITEM_ID): void {
  router.push(`/admin/${catalogue}/${itemId}`);
}

export function openImport(resourceType?: ImportResourceType): void {
  router.push({ pathname: "/admin/import", params: resourceType ? { resourceType } : {} });
}
