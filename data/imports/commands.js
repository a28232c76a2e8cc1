import { isImportRunning } from "../../domain/imports/importStatus.js";
import { callOperation } from "../callOperation.js";

// Long enough to upload 5 MB on a slow connection.
const UPLOAD_OPTIONS = { timeoutMs: 120_000 };

export function previewImport(client, input) {
  return callOperation(client, "imports", "previewImport", input, UPLOAD_OPTIONS);
}

export function startImport(client, input) {
  return callOperation(client, "imports", "startImport", input, UPLOAD_OPTIONS);
}

export function continueImport(client, input) {
  return callOperation(client, "imports", "continueImport", input);
}

export function undoImport(client, input) {
  return callOperation(client, "imports", "undoImport", input);
}

export function createImportFile(client, input) {
  return callOperation(client, "imports", "createImportFile", input, UPLOAD_OPTIONS);
}

/** Runs an import, or its undo, to the end. Any number of phones can do so at once. */
export async function completeImport(client, input) {
  let result;
  do {
    result = await continueImport(client, input);
  } while (isImportRunning(result));
}
