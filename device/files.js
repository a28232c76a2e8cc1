import { File, Paths } from "expo-file-system";

// Unlike the cache directory, the system never clears the document directory.
function getFile(fileName) {
  return new File(Paths.document, fileName);
}

/** Private text files that outlive the process. */
export const files = {
  async writeText(fileName, text) {
    const file = getFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
  },

  readText: (fileName) => getFile(fileName).text(),

  async deleteFile(fileName) {
    getFile(fileName).delete();
  },
};
