import type { FileStorage } from "@/device/storage";

import type { Api, Media } from "./generated";
import { MULTIPART_OPTIONS } from "./multipart";

export type MediaSize = "thumbnail" | "full";

export function buildMediaDownloadUrl(
  apiBaseUrl: string,
  mediaUrl: string,
  size: MediaSize,
): string {
  return apiBaseUrl + mediaUrl + (size === "thumbnail" ? "?size=thumbnail" : "");
}

export async function uploadImage(
  api: Api,
  files: FileStorage,
  mediaId: string,
  uri: string,
): Promise<Media> {
  const isPng = uri.endsWith(".png");
  const file = await files.createMultipartPart({
    uri,
    name: `${mediaId}.${isPng ? "png" : "jpg"}`,
    mimeType: isPng ? "image/png" : "image/jpeg",
  });
  return (await api.uploadMedia({ ...MULTIPART_OPTIONS, body: { id: mediaId, file } })).data;
}
