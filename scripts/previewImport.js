// Prints how Lipat reads a spreadsheet. It needs no Firebase, so it matches no stored record.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { DomainError } from "../domain/DomainError.js";
import { IMPORT_KINDS } from "../domain/imports/importSchemas.js";
import { parseSource } from "../functions/src/imports/parsing/parseSource.js";

async function previewFile(kind, filePath) {
  const source = { fileName: path.basename(filePath), base64: await readFile(filePath, "base64") };
  const { layout, rows } = await parseSource(kind, source);
  if (layout.missingFields.length > 0) {
    throw new DomainError(
      "import/missing-column",
      `no header names the field ${layout.missingFields.join(" or ")}`,
    );
  }
  return {
    records: rows.filter(({ record }) => record).map(({ record }) => record),
    errors: rows
      .filter(({ error }) => error)
      .map(({ rowNumber, error }) => ({ rowNumber, code: error.code })),
  };
}

function printJson(value) {
  console.log(JSON.stringify(value, null, 2));
}

const [kind, filePath] = process.argv.slice(2);
if (!IMPORT_KINDS.includes(kind) || !filePath) {
  console.error(`Usage: node scripts/previewImport.js <${IMPORT_KINDS.join("|")}> <file>`);
  process.exit(2);
}

try {
  printJson(await previewFile(kind, filePath));
} catch (error) {
  if (!(error instanceof DomainError) && !error.syscall) throw error;
  printJson({
    records: [],
    errors: [{ rowNumber: error.details?.rowNumber ?? null, code: error.code }],
  });
  console.error(`${filePath}: ${error.message}`);
  process.exitCode = 1;
}
