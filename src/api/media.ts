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

export async function uploadJpeg(
  api: Api,
  files: FileStorage,
  mediaId: string,
  uri: string,
): Promise<Media> {
  const file = await files.createMultipartPart({
    uri,
    name: `${mediaId}.jpg`,
    mimeType: "image/jpeg",
  });
  return (await api.uploadMedia({ ...MULTIPART_OPTIONS, body: { id: mediaId, file } })).data;
}
