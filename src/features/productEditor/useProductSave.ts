import type { Product } from "@/api/generated";
import { uploadImage } from "@/api/media";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useItemSave } from "@/features/catalogue/useItemSave";
import { useSession } from "@/features/session/useSession";
import { parseMediaId } from "@/lib/mediaUrl";
import { useTranslation } from "@/locales/useTranslation";

import type { ProductForm } from "./useProductForm";

export function useProductSave(form: ProductForm, product: Product | null): Editor {
  const { api, device } = useSession();
  const { t } = useTranslation();
  const saveItem = useItemSave("products", product);
  return useEditor({
    form,
    fieldsByErrorCode: { duplicate_sku: "sku" },
    async saveValues({ localImageUri, ...body }) {
      if (localImageUri && body.imageUrl) {
        await uploadImage(api, device.files, parseMediaId(body.imageUrl), localImageUri);
      }
      await saveItem(body);
      return t("products.saved");
    },
  });
}
