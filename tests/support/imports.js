import {
  completeImport,
  previewImport,
  startImport,
  undoImport,
} from "../../data/imports/commands.js";
import { sumTotals } from "../../domain/reports/totals.js";
import { createId } from "./clients.js";
import { createCsvSource } from "./spreadsheets.js";

/** Two customers who owe Rp1.224.500, one with a deposit of Rp150.000, and an invalid row. */
export const CUSTOMER_LINES = [
  "NAMA PELANGGAN;No. WA;Hutang;Saldo",
  "Tono;0813-0000-0001;Rp 24.500;",
  "Asrama Putri;;1.200.000;150.000",
  "Bu Ani;8,13E+10;;",
];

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

/** Returns the sum of the totals of `business`'s summaries of `kind`. */
export async function readSummaryTotals(business, kind) {
  const summaries = (await business.list("summaries")).filter((summary) => summary.kind === kind);
  return sumTotals(summaries.map(({ totals }) => totals));
}
