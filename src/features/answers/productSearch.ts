import type { Product } from "@/api/generated";
import { foldText, splitWords } from "@/lib/text";

/** Keeps the products whose name or SKU contains each word of `query`, ignoring case and accents. */
export function filterProducts<Item extends Pick<Product, "name" | "sku">>(
  products: Item[],
  query: string,
): Item[] {
  const words = splitWords(foldText(query));
  if (words.length === 0) return products;
  return products.filter(({ name, sku }) => {
    const text = foldText(`${name} ${sku}`);
    return words.every((word) => text.includes(word));
  });
}
