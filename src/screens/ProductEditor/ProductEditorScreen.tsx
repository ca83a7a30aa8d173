import type { ReactNode } from "react";

import type { Product } from "@/api/generated";
import { ScrollContent } from "@/components/ScrollContent";
import { useProductForm } from "@/features/productEditor/useProductForm";
import { useProductSave } from "@/features/productEditor/useProductSave";
import { useTranslation } from "@/locales/useTranslation";
import { EditorLoader } from "@/screens/shared/Catalogue/EditorLoader";
import { EditorScreen } from "@/screens/shared/Catalogue/EditorScreen";
import { DeactivatedBanner, RemoveItemButton } from "@/screens/shared/Catalogue/ItemActions";

import { DetailsSection } from "./DetailsSection";
import { ImageSection } from "./ImageSection";

function ProductEditor({ product }: { product: Product | null }): ReactNode {
  const { t } = useTranslation();
  const form = useProductForm(product);
  const editor = useProductSave(form, product);
  return (
    <EditorScreen
      title={t(product ? "products.editTitle" : "products.newTitle")}
      editor={editor}
      saveLabel={t("products.save")}
    >
      <ScrollContent>
        {product?.active === false && (
          <DeactivatedBanner catalogue="products" itemId={product.id} />
        )}
        <DetailsSection form={form} />
        <ImageSection form={form} />
        {product?.active && (
          <RemoveItemButton
            editor={editor}
            catalogue="products"
            itemId={product.id}
            itemName={product.name}
            warning={t("products.deactivationWarning")}
          />
        )}
      </ScrollContent>
    </EditorScreen>
  );
}

export function ProductEditorScreen(): ReactNode {
  return (
    <EditorLoader
      catalogue="products"
      renderEditor={(product) => <ProductEditor product={product} />}
    />
  );
}
