import { type ReactNode, useState } from "react";

import type { Product } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { useTranslation } from "@/locales/useTranslation";
import { PhotoViewer } from "@/screens/shared/PhotoViewer";
import { ProductImage } from "@/screens/shared/ProductImage";

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const [viewerOpen, setViewerOpen] = useState(false);
  const { name, sku, imageUrl } = product;
  return (
    <>
      <ListRow
        leading={<ProductImage product={product} />}
        title={name}
        subtitle={t("answers.sku", { sku })}
        onPress={imageUrl ? () => setViewerOpen(true) : undefined}
      />
      {viewerOpen && imageUrl !== null && (
        <PhotoViewer title={name} photoUrls={[imageUrl]} onClose={() => setViewerOpen(false)} />
      )}
    </>
  );
}
