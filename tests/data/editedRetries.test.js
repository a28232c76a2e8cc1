// After a lost response, a form repeats its document id, possibly with edited values.
import { recordCashMovement } from "../../data/cash/commands.js";
import { createComplaint } from "../../data/complaints/complaints.js";
import { recordExpense } from "../../data/expenses/commands.js";
import { createOrder, editOrder } from "../../data/orders/commands.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { createTestBusiness, KILOAN } from "../support/business.js";
import {
  addCashSession,
  addCustomer,
  addOrder,
  addPayment,
  createEditInput,
  createOrderInput,
} from "../support/trading.js";

const INPUT_CHANGED = { code: "save/input-changed" };
const HEAVIER_LINES = [{ serviceId: KILOAN.id, measuredQty: 5 }];

let business;
let owner;
let sessionId;
let orderId;
let customerId;

beforeAll(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
  sessionId = await addCashSession(owner);
  ({ orderId, customerId } = await addOrder(owner));
});

async function retryWithChanges(save, input, changes) {
  await save(owner, input);
  return save(owner, { ...input, ...changes });
}

test.each([
  ["a payment", () => ({ sessionId, tenders: [{ method: "cash", tenderedIdr: 24500 }] })],
  ["another weight", () => ({ lines: HEAVIER_LINES })],
  ["a discount", () => ({ discountIdr: 2000 })],
  ["another customer", async () => ({ customerId: await addCustomer(owner) })],
])("an unpaid order that is retried with %s is rejected", async (_, createChanges) => {
  const input = createOrderInput({ customerId });

  const retry = retryWithChanges(createOrder, input, await createChanges());

  await expect(retry).rejects.toMatchObject(INPUT_CHANGED);
});

test.each([
  ["payment", addPayment, { paymentId: "payment", tenderedIdr: 10000 }, { method: "qris" }],
  ["movement", recordCashMovement, { saveId: "movement", amountIdr: 5000 }, { amountIdr: 500 }],
  [
    "expense",
    recordExpense,
    { saveId: "expense", branchId: "tebet", category: "gas", amountIdr: 5000 },
    { sessionId: null },
  ],
  ["complaint", createComplaint, { complaintId: "complaint", text: "Noda" }, { text: "Sobek" }],
])("a %s that is retried with other values is rejected", async (_, save, input, changes) => {
  const retry = retryWithChanges(
    save,
    { orderId, sessionId, reason: "Koreksi", ...input },
    changes,
  );

  await expect(retry).rejects.toMatchObject(INPUT_CHANGED);
});

test("an edit that is retried with other lines is rejected", async () => {
  const order = await business.read(`orders/${orderId}`);
  const input = createEditInput(order, [createOrderLine(KILOAN, 4)]);

  const retry = retryWithChanges(editOrder, input, { lines: HEAVIER_LINES });

  await expect(retry).rejects.toMatchObject(INPUT_CHANGED);
});

test("an opening that is retried with another openingIdr is rejected", async () => {
  const retry = addCashSession(owner, { sessionId, openingIdr: 50000 });

  await expect(retry).rejects.toMatchObject(INPUT_CHANGED);
});

test("a new customer that is retried with another phone gets that phone", async () => {
  const input = { customerId: "budi", phone: "081200000142" };

  await retryWithChanges(addCustomer, input, { phone: "081200000143" });

  expect((await business.read("customers/budi")).phone).toBe("+6281200000143");
});
