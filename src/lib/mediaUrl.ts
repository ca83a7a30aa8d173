const MEDIA_URL_PREFIX = "/media/";

/** Returns the URL that the server gives an uploaded image, which is known before the upload. */
export function formatMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function parseMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}
