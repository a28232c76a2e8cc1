import { closeCashSession } from "../../../data/cash/commands.js";
import { voidExpense } from "../../../data/expenses/commands.js";
import { createTestBusiness } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { addExpense } from "../../support/expenses.js";
import { addCashSession } from "../../support/trading.js";

let business;
let cashier;
let sessionId;
let input;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
  input = { expenseId: await addExpense(cashier, { sessionId }), reason: "Salah catat" };
});

test("a repeated void returns the amount to the session once", async () => {
  await voidExpense(cashier, input);
  await voidExpense(cashier, input);

  expect(await business.read(`cashSessions/${sessionId}`)).toMatchObject({
    expensesIdr: 0,
    expenseCount: 0,
  });
  expect(await business.read(`expenses/${input.expenseId}`)).toMatchObject({
    voided: { staffId: cashier.userId },
    voidReason: "Salah catat",
  });
});

test("a cashier cannot void an expense of a closed session", async () => {
  await closeCashSession(cashier, { sessionId, closingCountIdr: 95000 });

  await expectRejection(voidExpense(cashier, input), "expense/not-voidable");
});

test("another cashier cannot void the expense", async () => {
  await expectRejection(
    voidExpense(await business.addStaff("cashier"), input),
    "expense/not-voidable",
  );
});

test("the owner's void returns the amount to the cashier's open session", async () => {
  await voidExpense(business.owner, input);

  expect((await business.read(`cashSessions/${sessionId}`)).expensesIdr).toBe(0);
});

test("the owner's void leaves a closed session unchanged", async () => {
  await closeCashSession(cashier, { sessionId, closingCountIdr: 100000 });
  const closedSession = await business.read(`cashSessions/${sessionId}`);

  await voidExpense(business.owner, input);

  expect(await business.read(`cashSessions/${sessionId}`)).toEqual(closedSession);
  expect(await business.list("expenses")).toMatchObject([{ correctedSessionId: sessionId }]);
});

test("the owner cannot void the expense of a payslip", async () => {
  await business.seed(`expenses/${input.expenseId}`, { payslipId: "december" });

  await expectRejection(voidExpense(business.owner, input), "expense/not-voidable");
});

test.each([
  ["moved to another branch", { branchId: "depok" }, "access/branch"],
  ["became an operator", { role: "operator" }, "access/role"],
  ["was deactivated", { active: false }, "access/denied"],
])("an author who %s cannot void the expense", async (_, changes, expectedCode) => {
  await business.seed(`staff/${cashier.userId}`, changes);

  await expectRejection(voidExpense(cashier, input), expectedCode);
});

test("a void needs a reason", async () => {
  await expectRejection(voidExpense(cashier, { ...input, reason: " " }), "field/required");
});
