import {
  closeCashSession,
  confirmCashDrop,
  recordCashMovement,
  voidCashDrop,
} from "../../../data/cash/commands.js";
import { queryCashDrops, queryPendingDrops } from "../../../data/cash/dropQueries.js";
import { queryLaterCorrections } from "../../../data/cash/queries.js";
import { listStaffAuditTotals } from "../../../domain/audit/staffTotals.js";
import { getBusinessMonth } from "../../../domain/businessDate.js";
import { calculateExpectedCash } from "../../../domain/cash/cashSession.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { addCashDrop } from "../../support/cash.js";
import { expectRejection } from "../../support/errors.js";
import { listFieldValues } from "../../support/queries.js";
import { addCashSession } from "../../support/trading.js";

let business;
let cashier;
let sessionId;
let dropId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
  dropId = await addCashDrop(cashier, { sessionId, amountIdr: 30000 });
});

function confirmDrop(fields) {
  return confirmCashDrop(business.owner, { dropId, receivedIdr: 30000, ...fields });
}

function voidDrop(client, fields) {
  return voidCashDrop(client, { dropId, reason: "Salah catat", ...fields });
}

async function readExpectedCash() {
  return calculateExpectedCash(await business.read(`cashSessions/${sessionId}`));
}

async function listStaffTotals() {
  const auditEvents = await business.list("auditEvents");
  return listStaffAuditTotals(
    calculateSummaries({ branches: [TEBET], transfers: [], auditEvents }),
  );
}

test("a drop lowers the expected cash and waits for the owner, without an audit event", async () => {
  expect(await readExpectedCash()).toBe(70000);
  expect(await business.list("cashDrops")).toMatchObject([{ status: "pending", amountIdr: 30000 }]);
  expect(await business.list("auditEvents")).toEqual([]);
});

test("any other cash-out is an audit event", async () => {
  await recordCashMovement(cashier, {
    saveId: "bank",
    sessionId,
    amountIdr: -5000,
    reason: "Bank",
  });

  expect(await business.list("auditEvents")).toMatchObject([
    { kind: "cashOut", amountIdr: 5000, reason: "Bank", staffId: cashier.userId },
  ]);
});

describe("confirming", () => {
  test("the full amount adds no audit event", async () => {
    await confirmDrop();

    expect(await business.list("cashDrops")).toMatchObject([
      { status: "confirmed", receivedIdr: 30000 },
    ]);
    expect(await business.list("auditEvents")).toEqual([]);
  });

  test("a smaller amount twice adds one shortage, which names the cashier", async () => {
    await confirmDrop({ receivedIdr: 25000 });
    await confirmDrop({ receivedIdr: 25000 });

    expect(await business.list("auditEvents")).toMatchObject([
      { kind: "dropDifference", amountIdr: -5000, staffId: cashier.userId, dropId },
    ]);
  });

  test("is rejected for a cashier", async () => {
    await expectRejection(confirmCashDrop(cashier, { dropId, receivedIdr: 30000 }), "access/role");
  });

  test("is rejected after another device confirmed a different amount", async () => {
    await confirmDrop({ receivedIdr: 25000 });

    await expectRejection(confirmDrop(), "cash-drop/changed");
  });

  test("is rejected after a void", async () => {
    await voidDrop(cashier);

    await expectRejection(confirmDrop(), "cash-drop/voided");
  });

  test("again with a corrected amount leaves the cashier only the real shortage", async () => {
    await confirmDrop({ receivedIdr: 2900 });

    await confirmDrop({ expectedReceivedIdr: 2900, receivedIdr: 29000, reason: "Salah ketik" });

    expect(await listStaffTotals()).toMatchObject([{ id: cashier.userId, shortageIdr: 1000 }]);
  });
});

describe("voiding", () => {
  test("twice returns the amount to the open session once", async () => {
    await voidDrop(cashier);
    await voidDrop(cashier);

    expect(await readExpectedCash()).toBe(100000);
    expect(await business.list("auditEvents")).toMatchObject([
      { kind: "dropVoid", amountIdr: 30000 },
    ]);
  });

  test("is rejected for another cashier", async () => {
    await expectRejection(voidDrop(await business.addStaff("cashier")), "cash-drop/not-voidable");
  });

  test("is rejected for the cashier once the drop is confirmed", async () => {
    await confirmDrop();

    await expectRejection(
      voidDrop(cashier, { expectedReceivedIdr: 30000 }),
      "cash-drop/not-voidable",
    );
  });

  test("is rejected for the cashier once the session is closed", async () => {
    await closeCashSession(cashier, { sessionId, closingCountIdr: 100000 });

    await expectRejection(voidDrop(cashier), "cash-drop/not-voidable");
  });

  test("a confirmed drop reverses its shortage", async () => {
    await confirmDrop({ receivedIdr: 0 });

    await voidDrop(business.owner, { expectedReceivedIdr: 0 });

    expect(await listStaffTotals()).toEqual([]);
  });

  test("after closing corrects the session without changing it", async () => {
    await closeCashSession(cashier, { sessionId, closingCountIdr: 100000 });

    await voidDrop(business.owner);

    const params = {
      collection: "cashDrops",
      sessionId,
      branchId: "tebet",
      staffId: cashier.userId,
    };
    expect(await listFieldValues(queryLaterCorrections(cashier, params), "amountIdr")).toEqual([
      30000,
    ]);
    expect(await readExpectedCash()).toBe(70000);
  });

  test("a drop from closing adds it to the unclaimed remainder", async () => {
    await closeCashSession(cashier, { sessionId, closingCountIdr: 70000, remainderIdr: 7000 });

    await voidDrop(business.owner, { dropId: `${sessionId}-closing` });

    expect(await business.list("cashRemainders")).toMatchObject([{ amountIdr: 70000 }]);
  });

  test("a drop of the whole count leaves it as a remainder", async () => {
    await closeCashSession(cashier, { sessionId, closingCountIdr: 70000, remainderIdr: 0 });

    await voidDrop(business.owner, { dropId: `${sessionId}-closing` });

    expect(await business.list("cashRemainders")).toMatchObject([{ amountIdr: 70000 }]);
  });

  test("a drop from closing that the next opening did not count makes that opening short", async () => {
    await closeCashSession(cashier, { sessionId, closingCountIdr: 70000, remainderIdr: 7000 });
    await addCashSession(cashier, { remainderId: sessionId, openingIdr: 7000 });

    await voidDrop(business.owner, { dropId: `${sessionId}-closing` });

    expect(await listStaffTotals()).toMatchObject([{ shortageIdr: 63000 }]);
  });
});

test.each([null, "tebet"])("the owner lists the drops of branchId %s", async (branchId) => {
  await addCashDrop(cashier, { sessionId, amountIdr: 1000 });
  await confirmDrop();
  const params = {
    branchId,
    maxCount: 5,
    period: getBusinessMonth(new Date(), "WIB"),
    timeZone: "WIB",
  };
  const listAmounts = (buildQuery) =>
    listFieldValues(buildQuery(business.owner, params), "amountIdr");

  expect(await listAmounts(queryPendingDrops)).toEqual([1000]);
  expect(await listAmounts(queryCashDrops)).toEqual([1000, 30000]);
});
