import { doc, serverTimestamp } from "firebase/firestore";
import { getPhotoPath, getThumbnailPath } from "../domain/photo.js";

export function getPhotoReference(client, photoPath) {
  return doc(client.firestore, photoPath);
}

export function getThumbnailReference(client, photoPath) {
  return doc(client.firestore, getThumbnailPath(photoPath));
}

/** Adds `photo` and its thumbnail under `parentReference`, and returns the photo's path. */
export function writePhoto(client, transaction, parentReference, photo) {
  const photoPath = getPhotoPath(parentReference.path, photo.id);
  const takenAt = serverTimestamp();
  transaction.set(getPhotoReference(client, photoPath), { base64: photo.base64, takenAt });
  transaction.set(getThumbnailReference(client, photoPath), {
    base64: photo.thumbnailBase64,
    takenAt,
  });
  return photoPath;
}
