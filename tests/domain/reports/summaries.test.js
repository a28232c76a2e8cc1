import { SERVICES } from "../../../dev/demoData/catalog.js";
import {
  addCancellation,
  addExpense,
  addRecord,
  addRefund,
} from "../../../dev/demoData/tradingRecords.js";
import { listAuditEvents } from "../../../domain/audit/auditEvents.js";
import { sumBy } from "../../../domain/collections.js";
import { getStatusSequence } from "../../../domain/orders/orderStatus.js";
import { listCompletedStages } from "../../../domain/orders/workCredits.js";
import {
  calculateSummaryDeltas,
  changesDatedTotals,
} from "../../../domain/reports/calculateSummaries.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { createHistory, SARI } from "../../support/history.js";

const TEBET = { id: "tebet", codePrefix: "TBT", timeZone: "WIB", cashier: SARI };
const DEPOK = { ...TEBET, id: "depok", codePrefix: "DPK" };
const LOOKUPS = { getTimeZone: () => "WIB", getHoldingBranchId: () => "tebet" };
const MONDAY = new Date("2026-12-07T03:00Z");
const TUESDAY = new Date("2026-12-08T03:00Z");
const STAMP = createStaffStamp({ id: "joko", name: "Joko" }, TUESDAY);

let history;

beforeEach(() => {
  history = createHistory([TEBET, DEPOK]);
});

function getTotals(summaryId) {
  return history.listSummaries().find(({ id }) => id === summaryId)?.totals;
}

function setStatus(order, status) {
  return { ...order, status, timeline: { ...order.timeline, [status]: STAMP } };
}

test.each([
  ["WIB", "2026-12-31T23:30:00.000Z", ["2027-01", "2027-01-01"]],
  ["WIB", "2026-12-31T16:59:59.999Z", ["2026-12", "2026-12-31"]],
  ["WIB", "2026-12-31T17:00:00.000Z", ["2027-01", "2027-01-01"]],
  ["WITA", "2026-12-31T15:59:59.999Z", ["2026-12", "2026-12-31"]],
  ["WITA", "2026-12-31T16:00:00.000Z", ["2027-01", "2027-01-01"]],
  ["WIT", "2026-12-31T14:59:59.999Z", ["2026-12", "2026-12-31"]],
  ["WIT", "2026-12-31T15:00:00.000Z", ["2027-01", "2027-01-01"]],
])("in %s, a sale at %s counts in %j", (timeZone, timeText, expectedPeriods) => {
  history = createHistory([{ ...TEBET, timeZone }]);

  history.addSale(timeText);

  expect(history.listSummaries().filter(({ period }) => period)).toMatchObject(
    expectedPeriods.map((period) => ({ period, totals: { salesIdr: 24500, revenueIdr: 24500 } })),
  );
});

test("a cancellation removes the sale, and its refund counts on the day of the refund", () => {
  const order = history.addSale(MONDAY);

  const reversal = { order, reason: "Batal", at: TUESDAY };
  addCancellation(history.records, { ...reversal, owner: SARI });
  addRefund(history.records, { ...reversal, branch: TEBET, method: "cash" });

  expect(getTotals("tebet_2026-12-07").salesIdr).toBeUndefined();
  expect(getTotals("tebet_2026-12-07").revenueIdr).toBe(24500);
  expect(getTotals("tebet_2026-12-08").revenueIdr).toBe(-24500);
});

test("a voided expense counts nowhere", () => {
  addExpense(history.records, {
    branch: TEBET,
    staff: SARI,
    category: "gas",
    amountIdr: 22000,
    at: MONDAY,
  });

  history.records.expenses.get("expense-1").voided = STAMP;

  expect(history.listSummaries()).toEqual([]);
});

describe("a transferred order", () => {
  beforeEach(() => {
    const order = history.addSale(MONDAY, { method: null });
    const transfer = { orderId: order.id, toBranchId: "depok", status: "received" };
    addRecord(history.records.transfers, { ...transfer, id: "transfer", receivedAt: MONDAY });
    Object.assign(order, setStatus(order, "washing"), {
      branchId: "depok",
      workCredits: { washing: { ...STAMP, branchId: "depok" } },
    });
  });

  test("leaves its sale with the origin", () => {
    expect(getTotals("tebet_2026-12").salesIdr).toBe(24500);
  });

  test("moves its receivable and its status count to the destination", () => {
    expect(history.listSummaries().filter(({ period }) => !period)).toMatchObject([
      { id: "depok_receivables", totals: { balanceIdr: 24500, orderCount: 1 } },
      { id: "depok_statusCounts", totals: { washing: 1 } },
    ]);
  });

  test("counts the quantity of a later stage in the destination", () => {
    expect(getTotals("depok_2026-12")).toEqual({
      staff: { '{"id":"joko"}': { workHundredths: { washing: { kg: 350 } } } },
    });
  });
});

test("an order with malformed lines still counts as a sale", () => {
  history.addSale(MONDAY).lines = [null, { qty: "many" }];

  expect(getTotals("tebet_2026-12").salesIdr).toBe(24500);
});

test("renaming a service or a staff member adds no key to a summary", () => {
  history.addSale(MONDAY);
  history.addSale(TUESDAY, {
    service: { ...SERVICES[0], name: "Reguler" },
    branch: { ...TEBET, cashier: { ...SARI, name: "Sari W." } },
  });

  const { totals, names } = history.listSummaries().find(({ id }) => id === "tebet_2026-12");

  expect(Object.keys({ ...totals.services, ...totals.staff })).toHaveLength(2);
  expect(names).toEqual({ '{"id":"kiloan","unit":"kg"}': "Reguler", '{"id":"sari"}': "Sari W." });
});

test("unlisted services of one unit share one entry", () => {
  history.addSale(MONDAY, { service: { ...SERVICES[0], id: "unlisted-1", name: "A" } });
  history.addSale(MONDAY, { service: { ...SERVICES[0], id: "unlisted-2", name: "B" } });

  expect(getTotals("tebet_2026-12").services).toEqual({
    '{"id":"unlisted","unit":"kg"}': { qtyHundredths: 700, subtotalIdr: 49000 },
  });
});

test("a paid order costs 28 server writes through every status", () => {
  let order = history.addSale(MONDAY);
  const payments = [...history.records.payments.values()];
  const eventDeltas = [calculateSummaryDeltas({}, { orders: [order], payments }, LOOKUPS)];

  for (const status of getStatusSequence(order).slice(1)) {
    const previousRecords = { orders: [order] };
    const credits = listCompletedStages(order, status).map((stage) => [
      stage,
      { ...STAMP, branchId: "tebet" },
    ]);
    const workCredits = { ...order.workCredits, ...Object.fromEntries(credits) };
    order = { ...setStatus(order, status), workCredits };
    eventDeltas.push(calculateSummaryDeltas(previousRecords, { orders: [order] }, LOOKUPS));
  }

  // Each event also writes its processedEvents document.
  expect(sumBy(eventDeltas, (deltas) => deltas.length + 1)).toBe(28);
});

describe("audit events", () => {
  function listOrderEvents(previousOrder, order) {
    return listAuditEvents(
      { orders: previousOrder ? [previousOrder] : [] },
      { orders: [order] },
      LOOKUPS,
    );
  }

  test("a plain order has none", () => {
    expect(listOrderEvents(null, history.addSale(MONDAY))).toEqual([]);
  });

  test("a discount is recorded only when the order is created", () => {
    const order = history.addSale(MONDAY, { discountIdr: 2000 });

    expect(listOrderEvents(null, order)).toMatchObject([
      { kind: "discount", amountIdr: 2000, staffName: "Sari", group: "discount" },
    ]);
    expect(listOrderEvents(order, setStatus(order, "washing"))).toEqual([]);
  });

  test("a handover with a balance names who handed over", () => {
    const order = history.addSale(MONDAY, { method: null });

    expect(listOrderEvents(order, setStatus(order, "delivered"))).toMatchObject([
      { kind: "unpaidHandover", amountIdr: 24500, staffName: "Joko", at: TUESDAY },
    ]);
  });

  test("a balance that rises after the handover is not an unpaid handover", () => {
    const order = setStatus(history.addSale(MONDAY), "delivered");

    expect(listOrderEvents(order, { ...order, balanceIdr: 24500 })).toEqual([]);
  });
});

test.each([
  ["washing", false],
  ["delivered", false],
  ["cancelled", true],
])("changesDatedTotals for the status %s without a work credit is %s", (status, expected) => {
  const order = history.addSale(MONDAY);

  expect(changesDatedTotals({ orders: [order] }, { orders: [setStatus(order, status)] })).toBe(
    expected,
  );
});

test("a work credit changes dated totals", () => {
  const order = history.addSale(MONDAY);
  const washedOrder = { ...order, workCredits: { washing: { ...STAMP, branchId: "tebet" } } };

  expect(changesDatedTotals({ orders: [order] }, { orders: [washedOrder] })).toBe(true);
});
