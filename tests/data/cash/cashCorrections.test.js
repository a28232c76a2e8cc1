import {
  closeCashSession,
  confirmCashDrop,
  correctCashCount,
} from "../../../data/cash/commands.js";
import { queryCashCorrections } from "../../../data/cash/queries.js";
import { voidPayment } from "../../../data/payments/commands.js";
import { listAuditEvents } from "../../../domain/audit/auditEvents.js";
import { listStaffAuditTotals } from "../../../domain/audit/staffTotals.js";
import { getBusinessMonth } from "../../../domain/businessDate.js";
import { getNetVariance } from "../../../domain/cash/cashCorrection.js";
import { DAY_MS } from "../../../domain/duration.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";
import { expireCashRemainders } from "../../../functions/src/cash/expireCashRemainders.js";
import { reconcileVariance } from "../../../functions/src/cash/reconcileVariance.js";
import { TEBET } from "../../support/business.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { expectRejection } from "../../support/errors.js";
import { listFieldValues } from "../../support/queries.js";
import { addCashSession } from "../../support/trading.js";

const LONG_AGO = new Date("2020-01-31T12:00Z");

let business;
let cashier;
let sessionId;

beforeEach(async () => {
  business = await createTradingBusiness();
  ({ cashier, sessionId } = business);
});

function correctOpening(client, expectedIdr, amountIdr, fields) {
  const input = { sessionId, field: "openingIdr", expectedIdr, amountIdr, reason: "Salah ketik" };
  return correctCashCount(client, { ...input, ...fields });
}

function correctClosing(expectedIdr, amountIdr, client = business.owner) {
  return correctOpening(client, expectedIdr, amountIdr, { field: "closingCountIdr" });
}

async function readNetVariance() {
  const correction = await business.read(`cashCorrections/${sessionId}`);
  return getNetVariance(await business.read(`cashSessions/${sessionId}`), correction);
}

/** Includes the events that a trigger would derive from the sessions. */
async function listAuditSummaries() {
  const cashSessions = await business.list("cashSessions");
  const auditEvents = [
    ...listAuditEvents({}, { cashSessions }),
    ...(await business.list("auditEvents")),
  ];
  const summaries = calculateSummaries({ branches: [TEBET], transfers: [], auditEvents });
  return summaries.filter(({ kind }) => kind === "auditMonth");
}

async function listShortages() {
  const totals = listStaffAuditTotals(await listAuditSummaries());
  return totals.map(({ name, shortageIdr }) => [name, shortageIdr]);
}

describe("a closing count", () => {
  test("leaves only the real shortage, and the session unchanged", async () => {
    await business.closeSession(9950);
    const closedSession = await business.read(`cashSessions/${sessionId}`);

    await correctClosing(9950, 99500);

    expect(await business.read(`cashSessions/${sessionId}`)).toEqual(closedSession);
    expect(await readNetVariance()).toBe(-500);
    expect(await listShortages()).toEqual([["Sari", 500]]);
    expect(await business.list("cashRemainders")).toMatchObject([{ amountIdr: 99500 }]);
  });

  test("that is corrected twice at once has one audit event", async () => {
    await business.closeSession(10000);

    await Promise.all([correctClosing(10000, 100000), correctClosing(10000, 100000)]);

    expect(await business.list("auditEvents")).toMatchObject([
      { kind: "closingCorrection", amountIdr: 90000, reason: "Salah ketik", staffName: "Sari" },
    ]);
  });

  test("that another phone has corrected rejects a stale correction", async () => {
    await business.closeSession(10000);
    await correctClosing(10000, 100000);

    await expectRejection(correctClosing(10000, 90000), "cash-session/count-changed");
  });

  test("can be corrected again after a mistaken correction to 0", async () => {
    await business.closeSession(10000);
    await correctClosing(10000, 0);

    await correctClosing(0, 100000);

    expect(await listShortages()).toEqual([]);
    expect(await business.list("cashRemainders")).toMatchObject([{ amountIdr: 100000 }]);
  });

  test("removes the false shortage of the next opening", async () => {
    await business.closeSession(1000000);
    const colleague = await business.addStaff("cashier", { name: "Dimas" });
    await addCashSession(colleague, { remainderId: sessionId, openingIdr: 99000 });

    await correctClosing(1000000, 100000);

    expect(await listShortages()).toEqual([["Dimas", 1000]]);
  });

  test("removes the false shortage of its confirmed drop", async () => {
    await closeCashSession(cashier, { sessionId, closingCountIdr: 1000000, remainderIdr: 60000 });
    await confirmCashDrop(business.owner, { dropId: `${sessionId}-closing`, receivedIdr: 40000 });

    await correctClosing(1000000, 100000);

    expect(await listShortages()).toEqual([]);
    expect(await business.list("cashDrops")).toMatchObject([{ amountIdr: 40000 }]);
    expect(await business.list("cashRemainders")).toMatchObject([{ amountIdr: 60000 }]);
  });

  test("changes the drop that its expired remainder became", async () => {
    await business.closeSession(10000);
    await business.seed(`cashRemainders/${sessionId}`, { leftAt: LONG_AGO });
    await expireCashRemainders(new Date(LONG_AGO.getTime() + 3 * DAY_MS));

    await correctClosing(10000, 100000);

    expect(await business.list("cashDrops")).toMatchObject([{ amountIdr: 100000 }]);
  });

  test("of an earlier month is removed from that month's totals", async () => {
    await business.closeSession(10000);
    await business.seed(`cashSessions/${sessionId}`, { closedAt: LONG_AGO });

    await correctClosing(10000, 100000);

    expect(await listAuditSummaries()).toEqual([]);
  });
});

describe("an opening amount", () => {
  test("corrects the expected cash and the opening difference of an open session", async () => {
    await business.closeSession(100000);
    sessionId = await addCashSession(cashier, { remainderId: sessionId, openingIdr: 10000 });

    await correctOpening(cashier, 10000, 100000);

    expect(await business.readExpectedCash(sessionId)).toBe(100000);
    expect(await listShortages()).toEqual([]);
  });

  test("that was corrected before closing counts once in the variance", async () => {
    await correctOpening(cashier, 100000, 50000);

    await business.closeSession(50000);
    await reconcileVariance(business.id, sessionId);

    expect(await readNetVariance()).toBe(0);
  });

  test("corrects the variance of a closed session", async () => {
    await business.closeSession(10000);

    await correctOpening(business.owner, 100000, 10000);

    expect(await readNetVariance()).toBe(0);
    expect(await listShortages()).toEqual([]);
  });
});

test("a cashier cannot correct a colleague's session", async () => {
  const colleague = await business.addStaff("cashier");

  await expectRejection(correctOpening(colleague, 100000, 0), "cash-session/not-correctable");
});

test("a cashier cannot correct their own closed session's opening cash", async () => {
  await business.closeSession(10000);

  await expectRejection(correctOpening(cashier, 100000, 10000), "cash-session/not-correctable");
});

test("a cashier cannot correct their own closed session's count", async () => {
  await business.closeSession(10000);

  await expectRejection(correctClosing(10000, 100000, cashier), "cash-session/not-correctable");
});

test("a void after closing leaves the cashier's shortage once, however often it is reconciled", async () => {
  const orderId = await business.addPaidOrder();
  await business.closeSession(99500);
  await runCorrection(voidPayment, business.owner, { paymentId: `${orderId}-1` });

  await reconcileVariance(business.id, sessionId);
  await reconcileVariance(business.id, sessionId);

  expect(await readNetVariance()).toBe(-500);
  expect(await listShortages()).toEqual([["Sari", 500]]);
});

test("the owner and the branch's cashier list a month's corrections", async () => {
  await business.closeSession(10000);
  await correctClosing(10000, 100000);
  const filter = { period: getBusinessMonth(new Date(), "WIB"), timeZone: "WIB" };
  const listDeltas = (client, branchId) =>
    listFieldValues(queryCashCorrections(client, { ...filter, branchId }), "varianceDeltaIdr");

  expect(await listDeltas(business.owner, null)).toEqual([90000]);
  expect(await listDeltas(cashier, "tebet")).toEqual([90000]);
});
