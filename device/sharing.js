import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const sharing = {
  shareText: (text) => Share.share({ message: text }),

  /** `content` is a string or a Uint8Array. */
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
