import { createTestBusiness } from "../../support/business.js";
import { CUSTOMER_LINES, importFile, readSummaryTotals } from "../../support/imports.js";
import { addCashSession, addPayment } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

test("an import adds only its opening deposits to the day's totals", async () => {
  const business = await createTestBusiness();

  await importFile(business.owner, { lines: CUSTOMER_LINES });

  expect(await readSummaryTotals(business, "day")).toEqual({
    prepaid: { opening: { depositIdr: 150000 } },
  });
});

describe("a collected opening debt", () => {
  let business;

  beforeAll(async () => {
    business = await createTestBusiness();
    const { owner } = business;
    const { importId } = await importFile(owner, { lines: CUSTOMER_LINES });
    await addPayment(owner, { orderId: `${importId}-2`, sessionId: await addCashSession(owner) });
    await waitUntil(async () => {
      expect(await readSummaryTotals(business, "receivables")).toMatchObject({ orderCount: 1 });
      expect(await readSummaryTotals(business, "day")).toHaveProperty("revenueIdr");
    });
  });

  test("leaves the receivables", async () => {
    expect(await readSummaryTotals(business, "receivables")).toEqual({
      balanceIdr: 1200000,
      orderCount: 1,
    });
  });

  test("is revenue", async () => {
    expect((await readSummaryTotals(business, "day")).revenueIdr).toBe(24500);
  });

  test("is no sale", async () => {
    expect(await readSummaryTotals(business, "day")).not.toHaveProperty("salesIdr");
  });

  test("is in no status count", async () => {
    expect(await readSummaryTotals(business, "statusCounts")).toEqual({});
  });

  test("has no audit event", async () => {
    expect(await business.list("auditEvents")).toEqual([]);
  });
});
