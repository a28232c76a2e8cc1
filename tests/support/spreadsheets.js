import writeExcelFile from "write-excel-file/universal";

/** `content` is a string or bytes. */
export function createFileSource(fileName, content) {
  return { fileName, base64: Buffer.from(content).toString("base64") };
}

export function createCsvSource(lines) {
  return createFileSource("data.csv", lines.join("\n"));
}

export async function createWorkbookSource(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: "dd/mm/yyyy",
  }));
  const blob = await writeExcelFile(sheets).toBlob();
  return createFileSource("data.xlsx", await blob.arrayBuffer());
}
