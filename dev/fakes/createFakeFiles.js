export function createFakeFiles() {
  const textByFileName = new Map();

  return {
    async writeText(fileName, text) {
      textByFileName.set(fileName, text);
    },
    async readText(fileName) {
      if (!textByFileName.has(fileName)) throw new Error(`file ${fileName} does not exist`);
      return textByFileName.get(fileName);
    },
    async deleteFile(fileName) {
      textByFileName.delete(fileName);
    },
    listFileNames: () => [...textByFileName.keys()],
  };
}
