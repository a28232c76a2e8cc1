import path from "node:path";
import { DomainError } from "../../../../domain/DomainError.js";
import { assertFileSize } from "../../../../domain/imports/importSchemas.js";
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from "./layout.js";
import { readWorkbook } from "./readWorkbook.js";

const SUPPORTED_EXTENSIONS = [".xlsx", ".csv", ".tsv", ".txt"];
const ZIP_SIGNATURE = "PK\x03\x04";
const DELIMITERS = ["\t", ";", ",", "|"];

function createFormatError(cause) {
  return new DomainError("import/unsupported-format", `${cause}; expected .xlsx or CSV`);
}

async function decodeText(bytes) {
  const [{ default: chardet }, { default: iconv }] = await Promise.all([
    import("chardet"),
    import("iconv-lite"),
  ]);
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) throw createFormatError(`encoding is ${encoding}`);
  return iconv.decode(bytes, encoding);
}

/** Title rows and decimal commas mislead Papa's guess, so known headers take precedence over it. */
function chooseDelimiter(Papa, kind, text) {
  const options = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: "greedy", fastMode: false };
  const delimiters = [Papa.parse(text, options).meta.delimiter, ...DELIMITERS];
  const scores = delimiters.map(
    (delimiter) => findHeaderRow(kind, Papa.parse(text, { ...options, delimiter }).data).score,
  );
  return delimiters[scores.indexOf(Math.max(...scores))];
}

async function readDelimitedText(kind, rawText) {
  if (rawText.includes("\0")) throw createFormatError("the content is binary");
  const { default: Papa } = await import("papaparse");
  const text = rawText.replace(/\r+\n|\r/g, "\n");
  const { data, errors } = Papa.parse(text, { delimiter: chooseDelimiter(Papa, kind, text) });
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    throw new DomainError("import/unbalanced-quote", `row ${rowNumber} has an unbalanced quote`, {
      rowNumber,
    });
  }
  return [{ name: "", rows: data }];
}

/** Returns `{ name, rows }` for each sheet of `source`: `{ fileName, base64 }` or `{ text }`. */
export async function readSheets(kind, { fileName, base64, text }) {
  if (text !== undefined) {
    assertFileSize(Buffer.byteLength(text));
    return readDelimitedText(kind, text);
  }
  const bytes = Buffer.from(base64, "base64");
  assertFileSize(bytes.length);
  const extension = path.extname(fileName).toLowerCase();
  // A document provider can omit the extension, as in "Pelanggan 1.2.2027".
  if (/^\.[a-z]+$/.test(extension) && !SUPPORTED_EXTENSIONS.includes(extension)) {
    throw createFormatError(`extension is ${extension}`);
  }
  const isArchive = bytes.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  return isArchive ? readWorkbook(bytes) : readDelimitedText(kind, await decodeText(bytes));
}
