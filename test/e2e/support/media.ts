import type { Api } from "@/api/generated";
import { parseMediaId } from "@/lib/mediaUrl";

/** Downloads each image from the server's storage, and rejects if one is missing. */
export function fetchContentTypes(api: Api, mediaUrls: string[]) {
  return Promise.all(
    mediaUrls.map(async (mediaUrl) => {
      const { headers } = await api.downloadMedia({ path: { id: parseMediaId(mediaUrl) } });
      return headers["content-type"];
    }),
  );
}
