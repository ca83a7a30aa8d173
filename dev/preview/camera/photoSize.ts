/** Larger than the upload limit of 1600 px, so that every photo is really resized. */
export const PHOTO_SIZE = { width: 1800, height: 2400 };
