import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { buildAuthorizationHeaders } from "@/api/client";
import { buildMediaDownloadUrl, type MediaSize } from "@/api/media";
import type { UserSession } from "@/features/session/UserSession";
import { useSession } from "@/features/session/useSession";
import { parseMediaId } from "@/lib/mediaUrl";

const MAX_ATTEMPT_COUNT = 2;

interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

interface MediaSource {
  source: ImageSource | undefined;
  failed: boolean;
  reportError: () => void;
}

async function resolveSource(
  session: UserSession,
  mediaUrl: string,
  size: MediaSize,
  isRetry: boolean,
): Promise<ImageSource> {
  const { api, apiBaseUrl, device, storage, tokens } = session;
  const mediaId = parseMediaId(mediaUrl);
  const photoUri = await storage.photos.getUri(mediaId);
  if (photoUri) return { uri: photoUri };

  const thumbnailUri = await device.files.getUri(storage.cache.buildImagePath(mediaId));
  if (thumbnailUri && (size === "thumbnail" || isRetry)) return { uri: thumbnailUri };

  // The image loader reports no status. Any API call renews the token if it has expired.
  if (isRetry) await api.getCurrentUser();
  const uri = buildMediaDownloadUrl(apiBaseUrl, mediaUrl, size);
  return { uri, cacheKey: uri, headers: buildAuthorizationHeaders(await tokens.getAccessToken()) };
}

/** Locates an image: among the user's own photos, in the offline cache, or on the server. */
export function useMediaSource(mediaUrl: string, size: MediaSize): MediaSource {
  const session = useSession();
  const [failureCount, setFailureCount] = useState(0);
  const isRetry = failureCount > 0;
  const { data, isError } = useQuery({
    queryKey: ["mediaSource", mediaUrl, size, isRetry],
    queryFn: () => resolveSource(session, mediaUrl, size, isRetry),
  });
  return {
    source: data,
    failed: isError || failureCount >= MAX_ATTEMPT_COUNT,
    reportError: () => setFailureCount(failureCount + 1),
  };
}
