import { FieldValue } from "firebase-admin/firestore";
import { getPhotoPath, getThumbnailPath } from "../../../domain/photo.js";
import { firestore } from "./firebase.js";

/** Adds `photo` and its thumbnail through `writer` (a transaction or batch), and returns its path. */
export function writePhoto(writer, parentReference, photo) {
  const photoPath = getPhotoPath(parentReference.path, photo.id);
  const takenAt = FieldValue.serverTimestamp();
  writer.set(firestore.doc(photoPath), { base64: photo.base64, takenAt });
  writer.set(firestore.doc(getThumbnailPath(photoPath)), {
    base64: photo.thumbnailBase64,
    takenAt,
  });
  return photoPath;
}
