import Package from "lucide-react-native/icons/package";
import type { ReactNode } from "react";

import type { Product } from "@/api/generated";
import { IconTile } from "@/components/IconTile";

import { MediaImage } from "./MediaImage";

interface Props {
  product: Pick<Product, "name" | "imageUrl">;
  size?: number;
}

export function ProductImage({ product, size = 46 }: Props): ReactNode {
  if (!product.imageUrl) return <IconTile icon={Package} size={size} />;
  return (
    <MediaImage
      url={product.imageUrl}
      accessibilityLabel={product.name}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
