import { buildAuthorizationHeaders } from "@/api/client";
import { buildMediaDownloadUrl } from "@/api/media";
import { parseMediaId } from "@/lib/mediaUrl";

import type { SyncContext } from "./syncContext";

/** Consecutive failures after which the connection is presumed lost. */
const MAX_FAILURE_COUNT = 3;

/** Makes the cached thumbnails match the products. The next download fetches any that failed. */
export async function downloadProductImages({
  device: { files },
  apiBaseUrl,
  tokens,
  storage: { cache },
}: SyncContext): Promise<void> {
  const products = cache.state.getState().products?.items ?? [];
  const imageUrls = products.flatMap((product) => product.imageUrl ?? []);
  const missingUrlByPath = new Map(
    imageUrls.map((url) => [cache.buildImagePath(parseMediaId(url)), url]),
  );

  for (const fileName of await files.listFileNames(cache.imageDirectoryPath)) {
    const path = `${cache.imageDirectoryPath}/${fileName}`;
    if (missingUrlByPath.has(path)) missingUrlByPath.delete(path);
    else await files.deleteFile(path);
  }

  let failureCount = 0;
  for (const [path, imageUrl] of missingUrlByPath) {
    const headers = buildAuthorizationHeaders(await tokens.getAccessToken());
    try {
      await files.downloadFile(
        buildMediaDownloadUrl(apiBaseUrl, imageUrl, "thumbnail"),
        path,
        headers,
      );
      failureCount = 0;
    } catch {
      failureCount += 1;
      if (failureCount === MAX_FAILURE_COUNT) return;
    }
  }
}
