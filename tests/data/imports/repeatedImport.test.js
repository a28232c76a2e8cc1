import { mergeCustomers } from "../../../data/customers/commands.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { completeUndo, importFile, previewFile } from "../../support/imports.js";
import { addCustomer } from "../../support/trading.js";

const LINES = ["Nama;Hutang", "Ani;9000", "Tono;24500"];

let business;
let owner;
let aniId;

beforeEach(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
  aniId = await addCustomer(owner, { name: "Ani", phone: null });
});

test("a skipped row matches its customer after a rename, and still offers its balance", async () => {
  await importFile(owner, { lines: LINES });
  await business.seed(`customers/${aniId}`, { name: "Ani Lestari" });

  expect(await previewFile(owner, { lines: LINES })).toMatchObject({
    newCount: 0,
    matches: [
      { storedName: "Ani Lestari", missingTotals: { balanceIdr: 9000 }, canAdd: true },
      { storedName: "Tono", canAdd: false },
    ],
  });
});

test("a skipped row follows its customer through a merge", async () => {
  await importFile(owner, { lines: LINES });
  await mergeCustomers(owner, {
    saveId: createId(),
    customerId: await addCustomer(owner, { name: "Bu Lestari" }),
    duplicateId: aniId,
    reason: "Orang yang sama",
  });

  expect(await previewFile(owner, { lines: LINES })).toMatchObject({
    newCount: 0,
    matches: [{ storedName: "Bu Lestari" }, { storedName: "Tono" }],
  });
});

test.each([
  ["the same file", "Ani;5000"],
  ["an edited file", "Ani;6000"],
])("two rows that were added to one customer both match in %s", async (_, lastLine) => {
  await importFile(owner, {
    lines: ["Nama;Saldo", "Ani;5000", "Ani;5000"],
    resolutions: { 2: "add", 3: "add" },
  });

  const preview = await previewFile(owner, { lines: ["Nama;Saldo", "Ani;5000", lastLine] });

  expect(preview).toMatchObject({ newCount: 0, matches: [{ canAdd: false }, { canAdd: false }] });
});

test("a skipped row is new once the import that created its customer is undone", async () => {
  const request = await importFile(owner, { lines: LINES });
  await importFile(owner, { lines: [...LINES, "Wati;"] });

  await completeUndo(owner, request);

  expect((await previewFile(owner, { lines: LINES })).sampleRows).toMatchObject([
    { profile: { name: "Tono" } },
  ]);
});

test("a skipped service is not offered again after a rename", async () => {
  const file = { kind: "services", lines: ["Nama;Harga", "Kiloan;7000/kg", "Karpet;15000/m2"] };
  await importFile(owner, file);

  await business.seed("services/kiloan", { name: "Cuci komplit" });

  expect((await previewFile(owner, file)).newCount).toBe(0);
});
