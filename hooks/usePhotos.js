// A `photo` is unsaved, `{ id, base64, thumbnailBase64 }`, or stored, `{ path }`.
import { getPhotoReference, getThumbnailReference } from "../data/photos.js";
import { createDocumentId } from "../data/references.js";
import { useClient } from "./useClient.js";
import { useDevice } from "./useDevice.js";
import { useLiveDocument } from "./useLiveData.js";

const UNCACHED = { cache: "none" };

function addImageUri(result, unsavedBase64) {
  const base64 = unsavedBase64 ?? result.data?.base64;
  return { ...result, uri: base64 ? `data:image/jpeg;base64,${base64}` : null };
}

export function usePhotoImage(photo) {
  const result = useLiveDocument("photo", getPhotoReference, photo?.path ?? null, UNCACHED);
  return addImageUri(result, photo?.base64);
}

export function useThumbnailImage(photo) {
  const result = useLiveDocument("thumbnail", getThumbnailReference, photo?.path ?? null, UNCACHED);
  return addImageUri(result, photo?.thumbnailBase64);
}

/** Returns `createPhoto(image)`, which compresses a camera or gallery image to an unsaved photo. */
export function useCreatePhoto() {
  const client = useClient();
  const { images } = useDevice();
  return async (image) => ({ id: createDocumentId(client), ...(await images.encodePhoto(image)) });
}
