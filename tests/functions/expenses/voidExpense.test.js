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

test("an expense of a closed session cannot be voided", async () => {
  await closeCashSession(cashier, { sessionId, closingCountIdr: 95000 });

  await expectRejection(voidExpense(cashier, input), "expense/not-voidable");
});

test("the owner cannot void a cashier's expense", async () => {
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
