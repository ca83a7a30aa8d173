import type { Product, ProductInput } from "@/api/generated";

import { addCatalogueRoutes, requireUniqueValue } from "../catalogue";
import { createRouter } from "../context";

export const productRouter = createRouter();

addCatalogueRoutes<Product, ProductInput>(productRouter, {
  getTable: (state) => state.products,
  getSearchTexts: (product) => [product.name, product.sku],
  buildRow(values, state) {
    const product: Product = { imageUrl: null, ...values };
    requireUniqueValue(state.products, product, "sku");
    return product;
  },
});
