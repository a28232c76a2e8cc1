// Fixtures that go through the app's own transactions.
import { openCashSession } from "../../data/cash/commands.js";
import { createCustomer } from "../../data/customers/commands.js";
import { createOrder } from "../../data/orders/createOrder.js";
import { advanceOrder } from "../../data/orders/orderUpdates.js";
import { recordPayment } from "../../data/payments/commands.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { KILOAN, TEBET } from "./business.js";
import { createId } from "./clients.js";

/** Returns the id of a new customer, Rina Wulandari without a phone by default. */
export async function addCustomer(client, fields) {
  const { customerId } = await createCustomer(client, {
    customerId: createId(),
    name: "Rina Wulandari",
    ...fields,
  });
  return customerId;
}

/** Returns the id of a new session in the client's branch, opened with Rp100.000 by default. */
export async function addCashSession(client, fields) {
  const { sessionId } = await openCashSession(client, {
    sessionId: createId(),
    branchId: client.staff.branchId,
    openingIdr: 100000,
    ...fields,
  });
  return sessionId;
}

/** Saves an unpaid Rp24.500 order in Tebet by default. Returns `{ orderId, code, customerId }`. */
export async function addOrder(client, fields = {}) {
  const customerId = fields.customerId ?? (await addCustomer(client));
  const input = {
    orderId: createId(),
    branch: TEBET,
    lines: [createOrderLine(KILOAN, 3.5)],
    ...fields,
    customerId,
  };
  return { ...(await createOrder(client, input)), customerId };
}

/** Pays Rp24.500 in cash by default. Returns the result with its `paymentId`. */
export async function addPayment(client, fields) {
  const input = { paymentId: createId(), method: "cash", tenderedIdr: 24500, ...fields };
  return { ...(await recordPayment(client, input)), paymentId: input.paymentId };
}

export async function advanceToStatus(client, orderId, targetStatus) {
  let status = "received";
  while (status !== targetStatus && status !== "delivered") {
    ({ status } = await advanceOrder(client, { orderId, expectedStatus: status }));
  }
}
