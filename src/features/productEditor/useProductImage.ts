import { useController } from "react-hook-form";

import { useDevice } from "@/device/Device";
import type { LocalImage } from "@/device/types";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { formatMediaUrl } from "@/lib/mediaUrl";
import { MAX_PHOTO_SIDE_PX } from "@/storage/PhotoFiles";

import type { ProductForm } from "./useProductForm";

interface ProductImageField {
  imageUrl: string | null;
  localImageUri: string | null;
  setImage: (image: LocalImage) => Promise<void>;
  removeImage: () => void;
  galleryPick: AsyncAction<void>;
}

export function useProductImage({ control }: ProductForm): ProductImageField {
  const { images, pickers, system } = useDevice();
  const urlField = useController({ control, name: "imageUrl" }).field;
  const uriField = useController({ control, name: "localImageUri" }).field;

  async function setImage(image: LocalImage): Promise<void> {
    const { uri } = await images.resizeImage(image, MAX_PHOTO_SIDE_PX);
    uriField.onChange(uri);
    // The id is made now, so that a repeated save repeats the same upload.
    urlField.onChange(formatMediaUrl(system.createUuid()));
  }

  function removeImage(): void {
    urlField.onChange(null);
    uriField.onChange(null);
  }

  const galleryPick = useAsyncAction(async () => {
    const image = await pickers.pickImage();
    if (image) await setImage(image);
  });

  return {
    imageUrl: urlField.value,
    localImageUri: uriField.value,
    setImage,
    removeImage,
    galleryPick,
  };
}
