import { formatEntryKey } from "../../../domain/reports/totals.js";
import { createTestBusiness } from "../../support/business.js";
import { CURRENT_PERIOD } from "../../support/community.js";
import { completeUndo, importFile, previewFile } from "../../support/imports.js";

const FILE = {
  kind: "services",
  lines: [
    "Layanan;Harga;Satuan;Durasi",
    "KILOAN;8000;kg;",
    "Kiloan (express);12000;kg;6 jam",
    "Setrika saja;5000;kg;",
  ],
};

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

test("adds a speed to its stored group without changing the stored price", async () => {
  await importFile(business.owner, FILE);

  expect(await business.read("services/kiloan")).toMatchObject({ priceIdr: 7000 });
  expect(await business.read("services/kiloan-express")).toMatchObject({
    name: "Kiloan Ekspres",
    groupId: "kiloan",
    priceIdr: 12000,
    turnaroundHours: 6,
  });
  expect(await business.list("locks")).toMatchObject([{ id: "services" }]);
});

test("derives a new service's other terms from its name", async () => {
  const { importId } = await importFile(business.owner, FILE);

  expect(await business.read(`services/${importId}-4`)).toMatchObject({
    illustration: "iron",
    requiresWashing: false,
    requiresIroning: true,
    turnaroundHours: 48,
  });
});

test("finds nothing new in the same file", async () => {
  await importFile(business.owner, FILE);

  expect(await previewFile(business.owner, FILE)).toMatchObject({ newCount: 0, errors: [] });
});

test("rejects a name that an earlier row has", async () => {
  const lines = ["Nama;Harga;Satuan", "Jas;25000;pcs", "JAS;30000;pcs"];

  const { errors } = await previewFile(business.owner, { kind: "services", lines });

  expect(errors).toMatchObject([{ rowNumber: 3, code: "service/name-taken" }]);
});

test("an undo archives only the services that were not sold", async () => {
  const request = await importFile(business.owner, FILE);
  const services = {
    [formatEntryKey({ id: "kiloan-express", unit: "kg" })]: { qtyHundredths: 300 },
  };
  await business.seed(`summaries/tebet_${CURRENT_PERIOD}`, {
    kind: "month",
    period: CURRENT_PERIOD,
    totals: { services },
  });

  await completeUndo(business.owner, request);

  const archivedServices = (await business.list("services")).filter(({ archived }) => archived);
  expect(archivedServices).toMatchObject([{ name: "Setrika saja" }]);
});
