/** The base64 length of a 200 KB JPEG. */
export const MAX_PHOTO_LENGTH = 266_668;
export const MAX_THUMBNAIL_LENGTH = 40_000;

/** Returns the path of the full-size photo document under the record at `parentPath`. */
export function getPhotoPath(parentPath, photoId) {
  return `${parentPath}/photos/${photoId}`;
}

export function getThumbnailPath(photoPath) {
  return photoPath.replace(/\/photos\/([^/]+)$/, "/thumbnails/$1");
}
