import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { parseSource } from "../../../functions/src/imports/parsing/parseSource.js";
import {
  createCsvSource,
  createFileSource,
  createWorkbookSource,
} from "../../support/spreadsheets.js";

const CLEAN_TEXT =
  "Nama;Nomor HP;Piutang\nAndré Wijaya;081300000001;31500\nAsrama Putri;;1200000\n";
const SHEET_PATH = "xl/worksheets/sheet1.xml";

async function createEditedWorkbook(editXml) {
  const { base64 } = await createWorkbookSource({
    Data: [
      ["Nama", "Piutang"],
      ["Tono", 5000],
    ],
  });
  const files = unzipSync(Buffer.from(base64, "base64"));
  const sheet = strToU8(editXml(strFromU8(files[SHEET_PATH])));
  return createFileSource("data.xlsx", zipSync({ ...files, [SHEET_PATH]: sheet }));
}

test.each([
  ["commas", CLEAN_TEXT.replaceAll(";", ",")],
  ["tabs", CLEAN_TEXT.replaceAll(";", "\t")],
  ["CR line ends", CLEAN_TEXT.replaceAll("\n", "\r")],
  ["mixed line ends", CLEAN_TEXT.replace("\n", "\r\n")],
  ["a title with commas", `Data toko, Tebet, 2026\n${CLEAN_TEXT}`],
  ["upper-case headers", CLEAN_TEXT.replace(/.*/, (header) => header.toUpperCase())],
  ["a UTF-8 byte order mark", `\uFEFF${CLEAN_TEXT}`],
  ["UTF-16", iconv.encode(CLEAN_TEXT, "utf-16")],
  ["Windows-1252", iconv.encode(CLEAN_TEXT, "windows-1252")],
])("reads a CSV file with %s", async (_, content) => {
  const { rows } = await parseSource("customers", createFileSource("data.csv", content));

  expect(rows.map(({ record }) => record)).toMatchObject([
    { name: "André Wijaya", phone: "+6281300000001", balanceIdr: 31500 },
    { name: "Asrama Putri", phone: null, balanceIdr: 1200000 },
  ]);
});

test("rejects a row whose formula failed, instead of reading it as 0", async () => {
  const source = await createEditedWorkbook((xml) =>
    xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#REF!</v></c>'),
  );

  const { rows } = await parseSource("customers", source);

  expect(rows[0].error).toMatchObject({ code: "rupiah/invalid", details: { value: "#REF!" } });
});

test("rejects a sheet with a cell in its last row and column", async () => {
  const source = await createEditedWorkbook((xml) =>
    xml.replace(
      "</sheetData>",
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
    ),
  );

  await expect(parseSource("customers", source)).rejects.toMatchObject({
    code: "import/too-many-cells",
    details: { limit: "5.000.000" },
  });
});

test("rejects an archive that unpacks to more than 50 MB", async () => {
  const archive = zipSync({ [SHEET_PATH]: new Uint8Array(51 * 1024 * 1024) }, { level: 1 });

  await expect(
    parseSource("customers", createFileSource("data.xlsx", archive)),
  ).rejects.toMatchObject({
    code: "import/unpacked-too-large",
    details: { limit: 50 },
  });
});

test.each([
  ["import/file-too-large", () => createFileSource("data.csv", Buffer.alloc(5 * 1024 * 1024 + 1))],
  ["import/too-many-rows", () => ({ text: `Nama${"\nTono".repeat(20001)}` })],
  ["import/unsupported-format", () => createFileSource("data.xls", CLEAN_TEXT)],
  ["import/unreadable", () => createFileSource("data.xlsx", "PK\x03\x04 truncated")],
  ["import/unbalanced-quote", () => createCsvSource(["Nama;HP", '"Tono;', "Tini;"])],
  ["import/empty", () => createCsvSource([" ", ""])],
])("rejects a whole file with %s", async (code, createSource) => {
  await expect(parseSource("customers", createSource())).rejects.toMatchObject({ code });
});
