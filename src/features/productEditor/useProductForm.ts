import { useForm, type UseFormReturn } from "react-hook-form";

import type { Product } from "@/api/generated";

interface ProductFormValues extends Pick<Product, "name" | "sku" | "imageUrl"> {
  /** The file that saving uploads as `imageUrl`. Null when the image is unchanged or removed. */
  localImageUri: string | null;
}

export type ProductForm = UseFormReturn<ProductFormValues>;

export function useProductForm(product: Product | null): ProductForm {
  return useForm<ProductFormValues>({
    defaultValues: {
      name: product?.name ?? "",
      sku: product?.sku ?? "",
      imageUrl: product?.imageUrl ?? null,
      localImageUri: null,
    },
  });
}
