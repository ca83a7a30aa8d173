import { Image } from "expo-image";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import type { ImageService } from "../camera";

const JPEG_QUALITY = 0.7;

/** JPEG has no transparency, so it would give a product cut-out a black background. */
function selectFormat(sourceUri: string): SaveFormat {
  return /\.png$/i.test(sourceUri) ? SaveFormat.PNG : SaveFormat.JPEG;
}

export const imageService: ImageService = {
  async resizeImage(image, maxLongSidePx) {
    const context = ImageManipulator.manipulate(image.uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Only the decoded image is certain to have its EXIF orientation applied to its size.
      original = await context.renderAsync();
      const longSide = original.width >= original.height ? "width" : "height";
      if (original[longSide] > maxLongSidePx) {
        resized = await context.resize({ [longSide]: maxLongSidePx }).renderAsync();
      }
      const { uri, width, height } = await (resized ?? original).saveAsync({
        format: selectFormat(image.uri),
        compress: JPEG_QUALITY,
      });
      return { uri, width, height };
    } finally {
      resized?.release();
      original?.release();
      context.release();
    }
  },

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
