import { DomainError } from "../../../../domain/DomainError.js";
import { BYTES_PER_MEGABYTE } from "../../../../domain/imports/importSchemas.js";
import { formatInteger } from "../../../../domain/money.js";

const MAX_UNPACKED_MEGABYTES = 50;
const MAX_CELL_COUNT = 5_000_000;
// Deflate expands at most about 1,000 times, so one slice unpacks to at most about 16 MB.
const SLICE_BYTE_COUNT = 16 * 1024;
const ROW_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"'<>]+)/g;
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;

function assertUnpackedSize(byteCount) {
  if (byteCount <= MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw new DomainError(
    "import/unpacked-too-large",
    `the archive unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`,
    { limit: MAX_UNPACKED_MEGABYTES },
  );
}

/** Checks both the real and the declared sizes, because an archive can misstate them. */
function unpackArchive({ Unzip, UnzipInflate, unzipSync }, bytes) {
  let unpackedByteCount = 0;
  const stream = new Unzip((file) => {
    file.ondata = (_, data) => {
      unpackedByteCount += data?.length ?? 0;
    };
    file.start();
  });
  stream.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    stream.push(bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
    assertUnpackedSize(unpackedByteCount);
  }

  let declaredByteCount = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      declaredByteCount += originalSize;
      assertUnpackedSize(declaredByteCount);
      return /\.(xml|rels)$/.test(name);
    },
  });
}

function toColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader allocates every row, and every cell up to the last filled row and column. */
function countAllocatedCells(xml) {
  let lastRowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, rowNumber] of xml.matchAll(ROW_PATTERN)) {
    lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
  }
  for (const [, letters, rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, toColumnNumber(letters));
  }
  return Math.max(lastRowNumber, rowCount * columnCount);
}

function assertCellCount(cellCount) {
  if (cellCount <= MAX_CELL_COUNT) return;
  throw new DomainError(
    "import/too-many-cells",
    `cellCount ${cellCount} exceeds ${MAX_CELL_COUNT}`,
    { limit: formatInteger(MAX_CELL_COUNT) },
  );
}

/** Returns an uncompressed archive that is within the limits. */
function repackArchive(fflate, bytes) {
  let cellCount = 0;
  const entries = Object.entries(unpackArchive(fflate, bytes)).map(([path, content]) => {
    const xml = fflate.strFromU8(content);
    cellCount += countAllocatedCells(xml);
    assertCellCount(cellCount);
    // The reader returns an error cell, such as #REF!, as empty, which would import as 0.
    return [path, fflate.strToU8(xml.replaceAll(' t="e"', ' t="str"'))];
  });
  return Buffer.from(fflate.zipSync(Object.fromEntries(entries), { level: 0 }));
}

function toCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, "YYYY-MM-DD".length);
  // A spreadsheet shows 15 digits, which hides the floating-point error of its formulas.
  return typeof value === "number" ? Number(value.toPrecision(15)) : String(value ?? "");
}

/** Returns `{ name, rows }` for each sheet of an .xlsx file. A cell is a number or a string. */
export async function readWorkbook(bytes) {
  // Imported on use, because all functions share one bundle and so one cold start.
  const [fflate, { default: readExcelFile }] = await Promise.all([
    import("fflate"),
    import("read-excel-file/node"),
  ]);
  try {
    const sheets = await readExcelFile(repackArchive(fflate, bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(toCell)),
    }));
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError("import/unreadable", `bytes are not an .xlsx file: ${error.message}`);
  }
}
