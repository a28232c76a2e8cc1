import {
  completeImport,
  previewImport,
  startImport,
  undoImport,
} from "../../data/imports/commands.js";
import { createId } from "./clients.js";
import { createCsvSource } from "./spreadsheets.js";

/** `fields` hold a `source`, or the `lines` of a CSV file. The default kind is "customers". */
export function createImportRequest(client, { lines, ...fields }) {
  return {
    kind: "customers",
    source: lines && createCsvSource(lines),
    settings: { branchId: client.staff.branchId },
    ...fields,
  };
}

export function previewFile(client, fields) {
  return previewImport(client, createImportRequest(client, fields));
}

/** Returns startImport's input, as a phone has it after its preview. */
export async function createStartInput(client, fields) {
  const { checksum } = await previewFile(client, fields);
  return {
    ...createImportRequest(client, fields),
    importId: createId(),
    expectedChecksum: checksum,
  };
}

/** Previews, starts and completes an import. Returns `{ importId, communityId }`. */
export async function importFile(client, fields) {
  const input = await createStartInput(client, fields);
  const request = { importId: input.importId, communityId: input.communityId };
  await startImport(client, input);
  await completeImport(client, request);
  return request;
}

export async function completeUndo(client, request) {
  await undoImport(client, request);
  await completeImport(client, request);
}
