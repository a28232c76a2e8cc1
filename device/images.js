import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { DomainError } from "../domain/DomainError.js";
import { MAX_PHOTO_LENGTH, MAX_THUMBNAIL_LENGTH } from "../domain/photo.js";

const JPEG_QUALITY = 0.6;
const PHOTO_EDGES_PX = [1280, 1024, 800, 560];
const THUMBNAIL_EDGES_PX = [320, 200];
// iOS returns the result before the picker has closed. A Modal that unmounts in that interval
// dismisses the picker instead of itself, and stays on the screen without content.
const PICKER_DISMISSAL_MS = Platform.OS === "ios" ? 600 : 0;

/** Returns base64 at the first of `edgesPx` (the longer edge) whose JPEG fits `maxLength`. */
async function encodeJpeg({ uri, width, height }, edgesPx, maxLength) {
  for (const edgePx of edgesPx) {
    const size =
      width >= height ? { width: Math.min(width, edgePx) } : { height: Math.min(height, edgePx) };
    const context = ImageManipulator.manipulate(uri);
    const image = await context.resize(size).renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    context.release();
    image.release();
    if (base64.length <= maxLength) return base64;
  }
  throw new DomainError("photo/too-large", `image ${uri} exceeds maxLength ${maxLength}`);
}

export const images = {
  /** Returns `{ uri, width, height }` from the system photo picker, or null when cancelled. */
  async pickImage() {
    const result = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
    return result.canceled ? null : result.assets[0];
  },

  async encodePhoto(image) {
    return {
      base64: await encodeJpeg(image, PHOTO_EDGES_PX, MAX_PHOTO_LENGTH),
      thumbnailBase64: await encodeJpeg(image, THUMBNAIL_EDGES_PX, MAX_THUMBNAIL_LENGTH),
    };
  },
};
