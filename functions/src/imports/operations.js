export { continueImport } from "./continueImport.js";
export { createImportFile } from "./createImportFile.js";
export { previewImport } from "./previewImport.js";
export { startImport } from "./startImport.js";
export { undoImport } from "./undoImport.js";
