import { mergeCustomers } from "../../../data/customers/commands.js";
import { completeImport, startImport } from "../../../data/imports/commands.js";
import { getOmittedTotals } from "../../../domain/imports/resolutions.js";
import { ImportScope } from "../../../functions/src/imports/ImportScope.js";
import { processNextChunk } from "../../../functions/src/imports/processNextChunk.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { completeUndo, createStartInput, importFile, previewFile } from "../../support/imports.js";
import { addCashSession, addCustomer, addOrder, addPayment } from "../../support/trading.js";

const HEADER = "Nama;HP;Hutang;Deposit;Bonus deposit;Poin;Sisa paket";
const LINES = [
  HEADER,
  "Tono;081300000001;24500;;;120;",
  "Ani;;;110000;10000;;12,5 kg",
  "Ani;;9000;;;;",
];

let business;
let owner;

beforeEach(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
});

async function listCustomers() {
  return (await business.list("customers")).filter(({ deleted }) => !deleted);
}

function createManyLines(rowCount) {
  return ["Nama", ...Array.from({ length: rowCount }, (_, index) => `Tamu ${index}`)];
}

describe("opening balances", () => {
  test("stores each row's balances without a visit or a payment", async () => {
    await importFile(owner, { lines: LINES });

    expect(await listCustomers()).toMatchObject([
      {
        name: "Tono",
        branchBalancesIdr: { tebet: 24500 },
        points: 120,
        orderCount: 0,
        totalSpendIdr: 0,
        lastVisitAt: null,
      },
      {
        name: "Ani",
        prepaid: {
          depositIdr: 110000,
          bonusIdr: 10000,
          packages: [{ remainingQty: 12.5, serviceIds: ["kiloan"] }],
        },
      },
      { name: "Ani", balanceIdr: 9000 },
    ]);
    expect(await business.list("payments")).toEqual([]);
  });

  test("puts a debt in the chosen branch as a delivered order without lines", async () => {
    await importFile(owner, { lines: LINES.slice(0, 2), settings: { branchId: "depok" } });

    expect(await business.list("orders")).toMatchObject([
      {
        code: "PIUTANG-0001",
        branchId: "depok",
        status: "delivered",
        lines: [],
        balanceIdr: 24500,
      },
    ]);
  });

  test("earns no points when a cashier collects the debt", async () => {
    const { importId } = await importFile(owner, { lines: LINES });
    const cashier = await business.addStaff("cashier");

    await addPayment(cashier, {
      orderId: `${importId}-2`,
      sessionId: await addCashSession(cashier),
    });

    expect(await business.read(`customers/${importId}-2`)).toMatchObject({
      balanceIdr: 0,
      points: 120,
    });
  });

  test("rejects a package that no service could use", async () => {
    const { errors } = await previewFile(owner, { lines: ["Nama;Sisa paket", "Tono;3 pcs"] });

    expect(errors).toMatchObject([{ rowNumber: 2, code: "import/no-package-service" }]);
  });

  test("denies a cashier", async () => {
    const cashier = await business.addStaff("cashier");

    await expect(previewFile(cashier, { lines: LINES })).rejects.toMatchObject({
      code: "access/role",
    });
  });
});

describe("matches", () => {
  test("lists the balance that a match would leave out, and adds it only once", async () => {
    const customerId = await addCustomer(owner, { name: "Pak Tono", phone: "+6281300000001" });
    const lines = ["Nama;HP;Hutang", "Tono;081300000001;24500"];
    expect((await previewFile(owner, { lines })).matches).toMatchObject([
      { storedName: "Pak Tono", missingTotals: { balanceIdr: 24500 }, canAdd: true },
    ]);

    await importFile(owner, { lines, resolutions: { 2: "add" } });

    expect(await listCustomers()).toMatchObject([{ id: customerId, balanceIdr: 24500 }]);
    expect((await previewFile(owner, { lines })).matches).toMatchObject([{ canAdd: false }]);
  });

  test("adds two namesakes' deposits to one stored customer", async () => {
    await addCustomer(owner, { name: "Ani" });

    await importFile(owner, {
      lines: ["Nama;Saldo", "ANI;5000", "ani;7000"],
      resolutions: { 2: "add", 3: "add" },
    });

    expect(await listCustomers()).toMatchObject([{ prepaid: { depositIdr: 12000 } }]);
  });

  test("creates a separate customer without the phone that the match holds", async () => {
    await addCustomer(owner, { name: "Tini", phone: "+6281300000001" });

    const { importId } = await importFile(owner, { lines: LINES, resolutions: { 2: "create" } });

    expect(await business.read(`customers/${importId}-2`)).toMatchObject({
      name: "Tono",
      phone: null,
    });
  });

  test("finds only the new row and the raised debt in an edited, reordered file", async () => {
    await importFile(owner, { lines: LINES });

    const preview = await previewFile(owner, {
      lines: [
        HEADER,
        "Ani;081300000002;12000;;;;",
        "Baru;;;;;;",
        LINES[2],
        "Tono;081300000009;24500;;;120;",
      ],
    });

    expect(preview.newCount).toBe(1);
    expect(preview.matches.map(({ missingTotals }) => missingTotals)).toEqual([
      { balanceIdr: 3000 },
      {},
      {},
    ]);
  });

  test("lists the smaller debt of a namesake in a later file as left out", async () => {
    await importFile(owner, { lines: ["Nama;Hutang", "Ani;35000"] });

    const { matches } = await previewFile(owner, { lines: ["Nama;Hutang", "Ani;20000"] });

    expect(matches.map(getOmittedTotals)).toEqual([{ balanceIdr: 20000 }]);
  });

  test("matches customers who were renamed or merged after their import", async () => {
    const { importId } = await importFile(owner, { lines: LINES });
    await business.seed(`customers/${importId}-2`, { name: "Hartono", phone: null });
    await mergeCustomers(owner, {
      saveId: createId(),
      customerId: `${importId}-3`,
      duplicateId: `${importId}-4`,
      reason: "Orang yang sama",
    });

    const { newCount, matches } = await previewFile(owner, { lines: LINES });

    expect(newCount).toBe(0);
    expect(matches.map(({ canAdd }) => canAdd)).toEqual([false, false, false]);
  });
});

describe("interruptions", () => {
  test("resumes after a repeated start, on two phones at once", async () => {
    const input = await createStartInput(owner, { lines: createManyLines(120) });
    await startImport(owner, input);
    await processNextChunk(new ImportScope(owner.staff, null), input.importId);

    await startImport(owner, input);
    await Promise.all([completeImport(owner, input), completeImport(owner, input)]);

    expect(await listCustomers()).toHaveLength(120);
    expect(await business.list("imports")).toMatchObject([
      { status: "imported", importedCount: 120 },
    ]);
  });

  test("starts only one of two phones' imports of the same file", async () => {
    const inputs = await Promise.all([1, 2].map(() => createStartInput(owner, { lines: LINES })));

    const results = await Promise.allSettled(inputs.map((input) => startImport(owner, input)));

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("rejects a start whose preview precedes another phone's import", async () => {
    const input = await createStartInput(owner, { lines: LINES });
    await importFile(owner, { lines: LINES });

    await expect(startImport(owner, input)).rejects.toMatchObject({ code: "import/changed" });
  });

  test("lists a row whose phone was registered during the import", async () => {
    const input = await createStartInput(owner, { lines: LINES });
    await startImport(owner, input);
    await addCustomer(owner, { phone: "+6281300000001" });

    await completeImport(owner, input);

    expect(await business.list("imports")).toMatchObject([
      {
        importedCount: 2,
        totals: { balanceIdr: 9000 },
        failures: [{ rowNumber: 2, name: "Tono" }],
      },
    ]);
  });
});

describe("undo", () => {
  test("removes the customers and their totals, so that the file imports again", async () => {
    await completeUndo(owner, await importFile(owner, { lines: LINES }));

    expect(await listCustomers()).toEqual([]);
    expect((await business.read("summaries/tebet_receivables")).totals.balanceIdr).toBe(0);
    expect((await business.read("summaries/tebet_prepaid")).totals.depositIdr).toBe(0);
    await importFile(owner, { lines: LINES });
    expect(await listCustomers()).toHaveLength(3);
  });

  test("keeps a customer who has paid and one who has ordered", async () => {
    const request = await importFile(owner, { lines: LINES });
    const sessionId = await addCashSession(owner);
    await addPayment(owner, { orderId: `${request.importId}-2`, sessionId, tenderedIdr: 4500 });
    await addOrder(owner, { customerId: `${request.importId}-4` });

    await completeUndo(owner, request);

    expect(await listCustomers()).toMatchObject([{ balanceIdr: 20000 }, { balanceIdr: 33500 }]);
  });

  test("takes an added balance back, and keeps its customer", async () => {
    await addCustomer(owner, { name: "Tono" });
    const request = await importFile(owner, {
      lines: LINES.slice(0, 2),
      resolutions: { 2: "add" },
    });

    await completeUndo(owner, request);

    expect(await listCustomers()).toMatchObject([{ name: "Tono", balanceIdr: 0, points: 0 }]);
  });

  test("undoes the committed part of an interrupted import", async () => {
    const input = await createStartInput(owner, { lines: createManyLines(120) });
    await startImport(owner, input);
    await processNextChunk(new ImportScope(owner.staff, null), input.importId);

    await completeUndo(owner, input);

    expect(await listCustomers()).toEqual([]);
    expect(await business.list("imports")).toMatchObject([{ status: "undone", undoneCount: 100 }]);
  });
});
