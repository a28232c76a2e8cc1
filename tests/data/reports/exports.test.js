import { readExportRows } from "../../../data/reports/exports.js";
import { createTestBusiness, DEPOK, TEBET } from "../../support/business.js";
import { seedDocuments } from "../../support/database.js";

const BRANCHES = [TEBET, { ...DEPOK, timeZone: "WIT" }];
// 31 December in WIB, and 1 January in WIT.
const createdAt = new Date("2026-12-31T16:00Z");

let business;

beforeAll(async () => {
  business = await createTestBusiness({ branches: BRANCHES });
  const entries = Array.from({ length: 260 }, (_, index) => [
    `${business.path}/payments/tebet-${index}`,
    { branchId: "tebet", createdAt },
  ]);
  await seedDocuments(Object.fromEntries(entries));
  await business.seed("payments/depok-0", { branchId: "depok", createdAt });
});

function readPaymentIds(period, options) {
  return readExportRows(
    business.owner,
    { collection: "payments", period, branches: BRANCHES },
    {
      toRow: ({ id }) => id,
      onProgress: jest.fn(),
      signal: new AbortController().signal,
      ...options,
    },
  );
}

test("reads each record once across pages, also with equal timestamps", async () => {
  const ids = await readPaymentIds("2026");

  expect([ids.length, new Set(ids).size]).toEqual([260, 260]);
});

test("bounds the period in each branch's own zone", async () => {
  expect(await readPaymentIds("2027")).toEqual(["depok-0"]);
});

test("reports progress between pages", async () => {
  const onProgress = jest.fn();

  await readPaymentIds("2026", { onProgress });

  expect(onProgress).toHaveBeenCalledWith({ rowCount: 250, totalCount: 260 });
});

test("a cancelled export reads no further page and returns null", async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const ids = await readPaymentIds("2026", { onProgress, signal: controller.signal });

  expect(ids).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test("a period without records is rejected", async () => {
  await expect(readPaymentIds("2025")).rejects.toMatchObject({ code: "export/empty" });
});
