const MEDIA_URL_PREFIX = "/media/";
const MEDIA_URL_PATTERN = /^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Returns the URL that the server gives an uploaded image, which is known before the upload. */
export function formatMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function parseMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}

export function isMediaUrl(text: string): boolean {
  return MEDIA_URL_PATTERN.test(text);
}
