import { captureDomainError } from "../../../../domain/captureDomainError.js";
import { groupBy } from "../../../../domain/collections.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { assertRowCount } from "../../../../domain/imports/importSchemas.js";
import { isBlank, normalizeCell, toWords } from "./cells.js";
import { isMonthFirstDate, parseMonth } from "./dates.js";
import { getNamePartIndex } from "./headers.js";
import { detectLayout, HEADER_SEARCH_ROW_COUNT } from "./layout.js";
import { parseCustomer } from "./parseCustomer.js";
import { parseMember } from "./parseMember.js";
import { parseService } from "./parseService.js";
import { readSheets } from "./readSheets.js";
import { RowReader } from "./RowReader.js";

const ROW_PARSERS = { customers: parseCustomer, services: parseService, members: parseMember };
const REQUIRED_FIELDS = { customers: ["name"], services: ["name", "price"], members: ["name"] };
const DATE_FIELDS = ["packageExpiry", "paidThrough"];
const SAMPLE_LENGTH = 60;
// Only known words may follow, because "Total Clean Laundry" is a name.
const TOTAL_PATTERN =
  /^(grand ?|sub ?)?(totals?|jumlah|jml)( (total|semua|seluruhnya|keseluruhan|akhir|piutang|h?utang|saldo|deposit|pelanggan|anggota|layanan|iuran|pemasukan|per|bulan|data|customers|members|\d+))*$/;

function hasContent(cells) {
  return cells.some((cell) => String(cell).trim() !== "");
}

/** False for a row that is blank in `columns`, a total row or a repeated header. */
function isDataRow(cells, columns) {
  const getCell = ({ index }) => cells[index] ?? "";
  const nameCells = columns.filter(({ field }) => field === "name").map(getCell);
  const label = [...nameCells, ...cells].find((cell) => /\p{L}/u.test(cell)) ?? "";
  return (
    columns.some((column) => !isBlank(getCell(column))) &&
    columns.some((column) => toWords(getCell(column)) !== toWords(column.header)) &&
    !TOTAL_PATTERN.test(toWords(label))
  );
}

function listDataRows(sheet, { firstRowNumber, columns }) {
  const mappedColumns = columns.filter(({ field }) => field !== null);
  const dataRows = [];
  for (let rowNumber = firstRowNumber; rowNumber <= sheet.rows.length; rowNumber += 1) {
    if (!hasContent(sheet.rows[rowNumber - 1])) continue;
    const cells = sheet.rows[rowNumber - 1].slice(0, columns.length).map(normalizeCell);
    if (!isDataRow(cells, mappedColumns.length > 0 ? mappedColumns : columns)) continue;
    dataRows.push({ rowNumber, cells });
    assertRowCount(dataRows.length);
  }
  return dataRows;
}

/** An unquoted separator inside a value shifts the cells after it into the wrong columns. */
function assertCellCount(cells, headerCells = cells) {
  if (!hasContent(cells.slice(headerCells.length))) return;
  throw new DomainError(
    "import/extra-cells",
    `the row has ${cells.length} cells and the header ${headerCells.length}`,
  );
}

function parseRows(kind, { sheet, layout, dataRows }) {
  const columnsByField = groupBy(layout.columns, ({ field }) => field);
  columnsByField
    .get("name")
    .sort((first, second) => getNamePartIndex(first.header) - getNamePartIndex(second.header));
  const isMonthFirst = layout.columns
    .filter(({ field }) => DATE_FIELDS.includes(field))
    .some(({ index }) => dataRows.some(({ cells }) => isMonthFirstDate(cells[index])));
  const rowNumbersByPhone = new Map();

  function parseRow({ rowNumber, cells }) {
    assertCellCount(cells, sheet.rows[layout.headerRowNumber - 1]);
    const reader = new RowReader(columnsByField, cells);
    const record = ROW_PARSERS[kind](reader, { year: layout.year, isMonthFirst });
    if (rowNumbersByPhone.has(record.phone)) {
      const details = { rowNumber: rowNumbersByPhone.get(record.phone) };
      throw new DomainError("import/duplicate-phone", `row ${rowNumber} repeats a phone`, details);
    }
    if (record.phone) rowNumbersByPhone.set(record.phone, rowNumber);
    return record;
  }

  return dataRows.map((row) => {
    const { value: record, error } = captureDomainError(() => parseRow(row));
    return { ...row, record, error };
  });
}

function hasMonthWithoutYear({ columns }, dataRows) {
  const lacksYear = (cell) => parseMonth(cell)?.year === null;
  return columns.some(({ field, header, index }) =>
    field === "paidThrough"
      ? dataRows.some(({ cells }) => lacksYear(cells[index]))
      : field === "month" && lacksYear(header),
  );
}

/** Adds what the user needs in order to choose another sheet, header row or field. */
function describeLayout(kind, { sheets, sheet, layout, dataRows }) {
  const toSample = (cells) =>
    cells
      .filter((cell) => cell !== "")
      .join(" · ")
      .slice(0, SAMPLE_LENGTH);
  const findFirstValue = (index) =>
    dataRows.find(({ cells }) => !isBlank(cells[index] ?? ""))?.cells[index] ?? "";
  return {
    ...layout,
    sheetNames: sheets.map(({ name }) => name),
    topRows: sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(toSample),
    columns: layout.columns.map((column) => ({
      ...column,
      sample: toSample([findFirstValue(column.index)]),
    })),
    missingFields: REQUIRED_FIELDS[kind].filter(
      (field) => !layout.columns.some((column) => column.field === field),
    ),
    needsYear: hasMonthWithoutYear(layout, dataRows),
    rowCount: dataRows.length,
  };
}

/**
 * Returns `{ layout, rows }`. A row is `{ rowNumber, cells }` with either a `record` or an `error`.
 * There are no rows while `layout.missingFields` names a required field that has no column.
 */
export async function parseSource(kind, source, layoutOverrides = {}) {
  const sheets = (await readSheets(kind, source)).filter(({ rows }) => rows.some(hasContent));
  if (sheets.length === 0) throw new DomainError("import/empty", "source has no cells");

  const layout = detectLayout(kind, { sheets, fileName: source.fileName }, layoutOverrides);
  const sheet = sheets[layout.sheetIndex];
  const table = { sheets, sheet, layout, dataRows: listDataRows(sheet, layout) };
  const description = describeLayout(kind, table);
  const rows = description.missingFields.length > 0 ? [] : parseRows(kind, table);
  return { layout: description, rows };
}
