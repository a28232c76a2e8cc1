import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const documents = {
  /** Returns `{ fileName, byteCount, readBase64 }`, or null when the user cancels. */
  async pickDocument() {
    // No type filter: chat apps store a CSV file under several MIME types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { fileName: name, byteCount: file.size, readBase64: () => file.base64() };
  },
};
