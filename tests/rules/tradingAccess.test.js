import { recordCashMovement } from "../../data/cash/commands.js";
import { recordExpense } from "../../data/expenses/commands.js";
import { addOrderPhoto } from "../../data/orders/orderUpdates.js";
import { sendTransfer } from "../../data/transfers/commands.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  updateAs,
} from "../support/rules.js";
import { addCashSession, addCustomer, addOrder } from "../support/trading.js";

const BRANCH_CASHIERS = ["owner", "cashier"];
const CASHIERS = [...BRANCH_CASHIERS, "otherBranchCashier"];
const OPERATORS = [...CASHIERS, "operator"];
const READERS_BY_PATH = {
  "customers/rina": CASHIERS,
  "customerPhones/+6281200000142": CASHIERS,
  "pointsLedger/paid-1-earning": CASHIERS,
  "payments/paid-1": CASHIERS,
  "orders/paid": OPERATORS,
  "orders/paid/photos/front": OPERATORS,
  "transfers/sent": OPERATORS,
  "cashSessions/morning": BRANCH_CASHIERS,
  "cashMovements/float": BRANCH_CASHIERS,
  "expenses/gas": BRANCH_CASHIERS,
  "expenses/gas/thumbnails/front": BRANCH_CASHIERS,
};

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  const { cashier } = actors;
  const photo = { id: "front", base64: "AAAA", thumbnailBase64: "AAAA" };
  const sessionId = await addCashSession(cashier, { sessionId: "morning" });
  const customerId = await addCustomer(cashier, { customerId: "rina", phone: "081200000142" });
  await addOrder(cashier, {
    orderId: "paid",
    customerId,
    tender: { sessionId, method: "cash", tenderedIdr: 24500 },
  });
  await addOrder(cashier, { orderId: "moving", customerId });
  await addOrderPhoto(cashier, { orderId: "paid", photo });
  await sendTransfer(cashier, { transferId: "sent", orderId: "moving", toBranchId: "depok" });
  await recordCashMovement(cashier, {
    saveId: "float",
    sessionId,
    amountIdr: 5000,
    reason: "Receh",
  });
  await recordExpense(cashier, {
    saveId: "gas",
    branchId: "tebet",
    sessionId,
    category: "gas",
    amountIdr: 5000,
    photo,
  });
});

describe.each(Object.entries(READERS_BY_PATH))("%s", (path, readers) => {
  test.each(readers)("%s reads it", async (name) => {
    expect((await getAs(actors[name], `${business.path}/${path}`)).exists()).toBe(true);
  });

  test.each(listActorsExcept(...readers))("%s cannot read it", async (name) => {
    await expectDenied(getAs(actors[name], `${business.path}/${path}`));
  });

  test.each(ACTOR_NAMES)("%s cannot add a field to it", async (name) => {
    await expectDenied(updateAs(actors[name], `${business.path}/${path}`, { extra: true }));
  });

  test.each(BRANCH_CASHIERS)("%s cannot delete it", async (name) => {
    await expectDenied(deleteAs(actors[name], `${business.path}/${path}`));
  });
});

describe.each([
  ["customers/rina", "address", CASHIERS],
  ["orders/paid", "rackCode", [...BRANCH_CASHIERS, "operator"]],
])("%s %s", (path, field, writers) => {
  test.each(writers)("%s changes it", async (name) => {
    await expectAllowed(updateAs(actors[name], `${business.path}/${path}`, { [field]: name }));
  });

  test.each(listActorsExcept(...writers))("%s cannot change it", async (name) => {
    await expectDenied(updateAs(actors[name], `${business.path}/${path}`, { [field]: name }));
  });
});

test.each([
  ["customers/rina", { points: 9000 }],
  ["customers/rina", { points: 490, lastOrderId: "paid" }],
  ["customers/rina", { balanceIdr: 0 }],
  ["customers/rina", { deleted: true }],
  ["customerPhones/+6281200000142", { customerId: "other" }],
  ["orders/moving", { paidIdr: 24500 }],
  ["orders/paid", { totalIdr: 1 }],
  ["orderCounters/tebet", { lastNumber: 3 }],
  ["payments/paid-1", { amountIdr: 1 }],
  ["pointsLedger/paid-1-earning", { delta: 9000 }],
  ["cashSessions/morning", { openingIdr: 0 }],
  ["cashSessions/morning", { "paymentTotalsIdr.cash": 0 }],
  ["cashSessions/morning", { expensesIdr: 10000, expenseCount: 2 }],
  ["cashSessions/morning", { movementsIdr: 10000, lastEntryId: "float" }],
  ["cashMovements/float", { amountIdr: 1 }],
  ["expenses/gas", { amountIdr: 1 }],
  ["transfers/sent", { toBranchId: "tebet" }],
])("the cashier who wrote %s cannot set %j", async (path, fields) => {
  await expectDenied(updateAs(actors.cashier, `${business.path}/${path}`, fields));
});
