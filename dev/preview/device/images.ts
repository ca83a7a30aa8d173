import type { ImageService } from "@/device/camera";
import type { LocalImage } from "@/device/types";
import type { Size } from "@/lib/mapRegion";

import { readUri } from "./files";

const JPEG_QUALITY = 0.8;

export async function encodeImage(
  source: CanvasImageSource,
  { width, height }: Size,
  mimeType: "image/jpeg" | "image/png",
): Promise<LocalImage> {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  canvas.getContext("2d")?.drawImage(source, 0, 0, width, height);
  // `toBlob` waits for an idle period, which takes seconds on a busy page.
  const content = await readUri(canvas.toDataURL(mimeType, JPEG_QUALITY));
  return { uri: URL.createObjectURL(content), width, height };
}

export const images: ImageService = {
  async resizeImage({ uri }, maxLongSidePx) {
    const content = await readUri(uri);
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(content);
    const scale = Math.min(1, maxLongSidePx / Math.max(bitmap.width, bitmap.height));
    const size = {
      width: Math.round(bitmap.width * scale),
      height: Math.round(bitmap.height * scale),
    };
    return encodeImage(bitmap, size, content.type === "image/png" ? "image/png" : "image/jpeg");
  },
  // In a browser, expo-image keeps no cache of its own.
  clearCache: async () => {},
};
