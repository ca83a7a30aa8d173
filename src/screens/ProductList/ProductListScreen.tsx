import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { useTranslation } from "@/locales/useTranslation";
import { CatalogueListScreen } from "@/screens/shared/Catalogue/CatalogueListScreen";
import { ProductImage } from "@/screens/shared/ProductImage";

export function ProductListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CatalogueListScreen
      catalogue="products"
      importType="products"
      searchPlaceholder={t("products.list.searchPlaceholder")}
      addLabel={t("products.list.add")}
      emptyTitle={t("products.list.emptyTitle")}
      emptyMessage={t("products.list.emptyMessage")}
      renderRow={(product, openItem) => (
        <ListRow
          leading={<ProductImage product={product} />}
          title={product.name}
          subtitle={t("answers.sku", { sku: product.sku })}
          onPress={openItem}
        />
      )}
    />
  );
}
