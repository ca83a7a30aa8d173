import type { FormField, Product } from "@/api/generated";
import { type AnswerInput, buildInput } from "@/features/answers/draftValues";
import { filterProducts } from "@/features/answers/productSearch";

export type ProductSummary = Pick<Product, "id" | "name" | "sku" | "imageUrl">;

/** A field, or one product below the row of its product list. */
export interface FieldRow {
  input: AnswerInput;
  product: ProductSummary | null;
  /** The next row of the same field. Without one, this row ends the field. */
  nextInputKey: string | undefined;
}

export function buildFieldRows(
  fields: FormField[],
  getProduct: (productId: string) => ProductSummary,
  queryByInputKey: Record<string, string>,
): FieldRow[] {
  return fields.flatMap((field) => {
    const input = buildInput(field);
    const products = field.type === "product_list" ? field.productIds.map(getProduct) : [];
    const rows = [
      { input, product: null },
      ...filterProducts(products, queryByInputKey[input.key] ?? "").map((product) => ({
        input: buildInput(field, product.id),
        product,
      })),
    ];
    return rows.map((row, index) => ({ ...row, nextInputKey: rows[index + 1]?.input.key }));
  });
}
