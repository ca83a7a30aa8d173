import type { ReactNode } from "react";

import type { CatalogueItems } from "@/features/catalogue/catalogues";
import { joinDetails } from "@/lib/text";
import type { Translate } from "@/locales/translator";

import { ProductImage } from "../ProductImage";

export type PickableName = "users" | "zones" | "stores" | "products";

interface RowContent {
  description?: string;
  leading?: ReactNode;
}

export function describeItemName(
  { name, active }: CatalogueItems[PickableName],
  t: Translate,
): string {
  return active ? name : t("manage.picker.deactivatedItem", { name });
}

/** What a picker shows beside an item's name, to tell namesakes apart. */
export const ROW_CONTENT_BUILDERS: {
  [Name in PickableName]: (item: CatalogueItems[Name], t: Translate) => RowContent;
} = {
  users: (user, t) => ({ description: joinDetails([t(`common.roles.${user.role}`), user.email]) }),
  zones: () => ({}),
  stores: (store) => ({ description: joinDetails([store.code, store.address, store.city]) }),
  products: (product) => ({
    description: product.sku,
    leading: <ProductImage product={product} size={40} />,
  }),
};
