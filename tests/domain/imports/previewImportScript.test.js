import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directory = mkdtempSync(path.join(tmpdir(), "lipat-import-"));

afterAll(() => rmSync(directory, { recursive: true }));

function runScript(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  const { status, stdout } = spawnSync(process.execPath, [
    "scripts/previewImport.js",
    "customers",
    filePath,
  ]);
  return { status, output: JSON.parse(stdout) };
}

test("prints the records and the rejected rows", () => {
  expect(runScript("data.csv", "Nama;Hutang\nTono;24.500\nTini;nanti")).toMatchObject({
    status: 0,
    output: {
      records: [{ name: "Tono", phone: null, balanceIdr: 24500, depositIdr: 0 }],
      errors: [{ rowNumber: 3, code: "rupiah/invalid" }],
    },
  });
});

test("exits with status 1 and the cause for a file that it cannot read", () => {
  expect(runScript("data.xls", "data")).toEqual({
    status: 1,
    output: { records: [], errors: [{ rowNumber: null, code: "import/unsupported-format" }] },
  });
});
