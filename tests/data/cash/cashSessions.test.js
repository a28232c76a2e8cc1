import { closeCashSession, recordCashMovement } from "../../../data/cash/commands.js";
import { recordExpense } from "../../../data/expenses/commands.js";
import { calculateExpectedCash } from "../../../domain/cash/cashSession.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addCashSession, addOrder } from "../../support/trading.js";

let business;
let cashier;
let sessionId;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
});

function addExpense(fields) {
  return recordExpense(cashier, {
    saveId: createId(),
    branchId: TEBET.id,
    sessionId,
    category: "gas",
    amountIdr: 5000,
    ...fields,
  });
}

function addMovement(amountIdr) {
  return recordCashMovement(cashier, {
    saveId: createId(),
    sessionId,
    amountIdr,
    reason: "Setor",
  });
}

async function readExpectedCash() {
  return calculateExpectedCash(await business.read(`cashSessions/${sessionId}`));
}

test("the variance is the count less opening cash, cash payments and cash expenses", async () => {
  await addOrder(cashier, { tender: { sessionId, method: "cash", tenderedIdr: 24500 } });
  await addExpense();

  await closeCashSession(cashier, { sessionId, closingCountIdr: 119000 });

  expect((await business.read(`cashSessions/${sessionId}`)).varianceIdr).toBe(-500);
});

test("a second open session is rejected", async () => {
  await expect(addCashSession(cashier)).rejects.toMatchObject({
    code: "cash-session/already-open",
  });
});

test("an owner closes a session that was left open", async () => {
  await closeCashSession(business.owner, { sessionId, closingCountIdr: 100000 });

  expect(await business.read(`cashSessions/${sessionId}`)).toMatchObject({
    status: "closed",
    closedByName: "Dewi",
  });
});

test("a different count for a closed session is rejected", async () => {
  await closeCashSession(cashier, { sessionId, closingCountIdr: 100000 });

  await expect(
    closeCashSession(cashier, { sessionId, closingCountIdr: 90000 }),
  ).rejects.toMatchObject({ code: "cash-session/already-closed" });
});

test("movements change the expected cash", async () => {
  await addMovement(50000);
  await addMovement(-20000);

  expect(await readExpectedCash()).toBe(130000);
});

test("a payout above the expected cash is rejected", async () => {
  await expect(addMovement(-100001)).rejects.toMatchObject({
    code: "cash-session/insufficient-cash",
  });
});

test("an expense without a session leaves the expected cash unchanged", async () => {
  await addExpense({ sessionId: null });

  expect(await readExpectedCash()).toBe(100000);
});

test("an expense stores its photo under itself", async () => {
  await addExpense({
    saveId: "gas",
    photo: { id: "bill", base64: "AAAA", thumbnailBase64: "BBBB" },
  });

  expect((await business.read("expenses/gas/photos/bill")).base64).toBe("AAAA");
});
