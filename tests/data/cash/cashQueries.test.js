import { closeCashSession, recordCashMovement } from "../../../data/cash/commands.js";
import {
  queryCashSessionHistory,
  queryOpenCashSessions,
  querySessionExpenses,
  querySessionMovements,
  querySessionPayments,
} from "../../../data/cash/queries.js";
import { queryExpenses } from "../../../data/expenses/queries.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addExpense } from "../../support/expenses.js";
import { listFieldValues } from "../../support/queries.js";
import { addCashSession, addOrder, addPayment } from "../../support/trading.js";

const clients = {};
let business;
let sessionKeys;

async function addSessionOpenedAt(client, openingIdr, openedAt) {
  const sessionId = await addCashSession(client, { openingIdr });
  await business.seed(`cashSessions/${sessionId}`, { openedAt: new Date(openedAt) });
  return sessionId;
}

async function addLedgerEntries(client, sessionId) {
  const { orderId } = await addOrder(client);
  for (const amountIdr of [1000, 2000]) {
    await addPayment(client, { orderId, sessionId, tenderedIdr: amountIdr });
    await addExpense(client, { sessionId, amountIdr });
    await recordCashMovement(client, {
      saveId: createId(),
      sessionId,
      amountIdr,
      reason: "Modal",
    });
  }
}

beforeAll(async () => {
  business = await createTestBusiness();
  clients.owner = business.owner;
  clients.cashier = await business.addStaff("cashier");
  const author = await business.addStaff("cashier");
  const depokCashier = await business.addStaff("cashier", { branchId: "depok" });

  const sessionId = await addSessionOpenedAt(author, 100000, "2025-01-01T00:00:00+07:00");
  await addLedgerEntries(author, sessionId);
  await addExpense(author, { sessionId: null });
  await closeCashSession(author, { sessionId, closingCountIdr: 103000 });
  await business.seed(`staff/${author.userId}`, { branchId: "depok" });
  clients.reassignedAuthor = author;
  sessionKeys = { sessionId, branchId: "tebet", staffId: author.userId };

  await addSessionOpenedAt(clients.cashier, 200000, "2024-12-31T23:59:00+07:00");
  await addSessionOpenedAt(depokCashier, 300000, "2025-01-02T07:00:00+07:00");
});

test.each([
  ["owner", null, [200000, 300000]],
  ["cashier", "tebet", [200000]],
])("the %s lists the open sessions for branchId %s", async (name, branchId, expectedIdr) => {
  const sessionQuery = queryOpenCashSessions(clients[name], { branchId });

  expect((await listFieldValues(sessionQuery, "openingIdr")).sort()).toEqual(expectedIdr);
});

test.each([
  ["owner", null, [300000, 100000]],
  ["cashier", "tebet", [100000]],
])("the %s lists a month's sessions for branchId %s", async (name, branchId, expectedIdr) => {
  const params = { branchId, period: "2025-01", timeZone: "WIB" };
  const sessionQuery = queryCashSessionHistory(clients[name], params);

  expect(await listFieldValues(sessionQuery, "openingIdr")).toEqual(expectedIdr);
});

describe.each(["owner", "cashier", "reassignedAuthor"])("%s", (name) => {
  test.each([
    ["payments", querySessionPayments],
    ["expenses", querySessionExpenses],
    ["movements", querySessionMovements],
  ])("lists a session's %s, newest first", async (_, buildQuery) => {
    const amountsIdr = await listFieldValues(buildQuery(clients[name], sessionKeys), "amountIdr");

    expect(amountsIdr).toEqual([2000, 1000]);
  });
});

describe("expenses by period", () => {
  beforeAll(async () => {
    const expenses = [
      ["depok", "2025-01-01T00:30:00+09:00", 100],
      ["tebet", "2025-01-01T00:00:00+07:00", 200],
      ["depok", "2025-01-15T12:00:00+07:00", 300],
      ["tebet", "2025-01-31T23:59:00+07:00", 400],
      ["tebet", "2025-02-01T00:00:00+07:00", 500],
    ];
    for (const [branchId, date, amountIdr] of expenses) {
      await business.seed(`expenses/${createId()}`, {
        branchId,
        amountIdr,
        isPrivate: false,
        date: new Date(date),
      });
    }
  });

  test.each([
    ["cashier", { branchId: "tebet", period: "2025-01-01", timeZones: ["WIB"] }, [200]],
    ["cashier", { branchId: "tebet", period: "2025-01", timeZones: ["WIB"] }, [400, 200]],
    ["owner", { branchId: null, period: "2025-01", timeZones: ["WIB"] }, [400, 300, 200]],
    ["owner", { branchId: null, period: "2025-01-01", timeZones: ["WIB", "WIT"] }, [200, 100]],
  ])("the %s lists %j", async (name, params, expectedIdr) => {
    const amountsIdr = await listFieldValues(queryExpenses(clients[name], params), "amountIdr");

    expect(amountsIdr).toEqual(expectedIdr);
  });
});
