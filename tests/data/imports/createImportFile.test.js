import { createImportFile } from "../../../data/imports/commands.js";
import { createTestBusiness } from "../../support/business.js";
import { previewFile } from "../../support/imports.js";

test("a created file imports with its text and its phones whole", async () => {
  const { owner } = await createTestBusiness();
  const rows = [
    ["Nama", "Nomor HP", "Piutang"],
    ["=Tono", "081300000001", 24500],
  ];

  const { base64 } = await createImportFile(owner, { rows });

  const { sampleRows } = await previewFile(owner, { source: { fileName: "data.xlsx", base64 } });
  expect(sampleRows).toMatchObject([
    { profile: { name: "=Tono", phone: "+6281300000001" }, totals: { balanceIdr: 24500 } },
  ]);
});
