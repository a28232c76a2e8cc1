// Fixtures that write what the app writes, without the functions emulator.
import { applyWrites } from "../../data/applyWrites.js";
import { openCashSession } from "../../data/cash/commands.js";
import { createCustomer } from "../../data/customers/commands.js";
import { cancelOrder } from "../../data/orders/commands.js";
import { advanceOrder, handOverOrder } from "../../data/orders/orderUpdates.js";
import { recordPayment } from "../../data/payments/commands.js";
import { getBusinessDocument } from "../../data/references.js";
import { runSave } from "../../data/runSave.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { orderDetailsSchema } from "../../domain/orders/order.js";
import { toLineInput } from "../../domain/orders/orderInputSchemas.js";
import {
  calculateCorrectedPricing,
  calculateOrderPricing,
  createOrderLine,
} from "../../domain/orders/orderPricing.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { planOrderCreation } from "../../domain/orders/planOrderCreation.js";
import { KILOAN, TEBET } from "./business.js";
import { createId } from "./clients.js";
import { getAdminFirestore, readDocument } from "./database.js";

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

/** Returns createOrder's input for an unpaid Rp24.500 order in Tebet. `fields` need `customerId`. */
export function createOrderInput(fields) {
  const lines = [{ serviceId: KILOAN.id, measuredQty: 3.5 }];
  return { saveId: createId(), branchId: TEBET.id, lines, expectedTotalIdr: 24500, ...fields };
}

/** Returns editOrder's input that gives the stored `order` the priced `lines`. */
export function createEditInput(order, lines) {
  return {
    saveId: createId(),
    orderId: order.id,
    expectedRevision: order.revision,
    expectedTotalIdr: calculateCorrectedPricing(order, lines).totalIdr,
    lines: lines.map(toLineInput),
    reason: "Salah timbang",
  };
}

/**
 * Commits createOrder's plan, by default for an unpaid Rp24.500 order in Tebet. `lines` keep their
 * own prices, and `tender` is `{ sessionId, method, tenderedIdr }`. Returns
 * `{ orderId, code, customerId }`.
 */
export async function addOrder(client, fields = {}) {
  const { orderId = createId(), branch = TEBET, rewardId, tender, dueAt } = fields;
  const { lines = [createOrderLine(KILOAN, 3.5)] } = fields;
  const customerId = fields.customerId ?? (await addCustomer(client));
  const admin = { ...client, firestore: getAdminFirestore() };
  const getReference = (collection, id) => (id ? getBusinessDocument(admin, collection, id) : null);
  const references = {
    business: getBusinessDocument(admin),
    counter: getReference("orderCounters", branch.id),
    customer: getReference("customers", customerId),
    reward: getReference("rewards", rewardId),
    cashSession: getReference("cashSessions", tender?.sessionId),
  };

  return runSave(admin, references, (transaction, records) => {
    const input = {
      ...parseInput(orderDetailsSchema, fields),
      saveId: orderId,
      branchId: branch.id,
      customerId,
      pricing: calculateOrderPricing({ ...fields, lines, reward: records.reward }),
      tenders: tender ? [tender] : [],
      dueAt,
    };
    const plan = planOrderCreation({ ...records, staff: client.staff, branch }, input, new Date());
    applyWrites(admin, transaction, plan.writes);
    return { orderId, code: plan.order.code, customerId };
  });
}

function readStoredOrder({ businessId }, orderId) {
  return readDocument(`businesses/${businessId}/orders/${orderId}`);
}

/** Cancels the order at its current revision. */
export async function cancelStoredOrder(client, orderId) {
  const { revision: expectedRevision } = await readStoredOrder(client, orderId);
  return cancelOrder(client, {
    saveId: createId(),
    orderId,
    expectedRevision,
    reason: "Salah catat",
  });
}

/** Pays Rp24.500 in cash by default. Returns the result with its `paymentId`. */
export async function addPayment(client, { paymentId = createId(), ...fields }) {
  const input = { saveId: paymentId, method: "cash", tenderedIdr: 24500, ...fields };
  input.expectedBalanceIdr ??= (await readStoredOrder(client, input.orderId)).balanceIdr;
  return { ...(await recordPayment(client, input)), paymentId };
}

/** Hands a ready order over, whatever its warnings. */
export function confirmHandover(client, orderId) {
  const confirmedWarnings = { balanceIdr: Infinity, refundDueIdr: Infinity, hasOpenDelivery: true };
  return handOverOrder(client, { orderId, confirmedWarnings });
}

/** Takes a received order through each status up to `targetStatus`. */
export async function advanceToStatus(client, orderId, targetStatus) {
  let status = "received";
  while (status !== targetStatus && IN_PROGRESS_STATUSES.includes(status)) {
    ({ status } = await advanceOrder(client, { orderId, expectedStatus: status }));
  }
  if (targetStatus === "delivered") await confirmHandover(client, orderId);
}

/** Like addOrder, for an order that went straight to ready. */
export async function addReadyOrder(client, fields) {
  const order = await addOrder(client, fields);
  const { orderId } = order;
  await advanceOrder(client, { orderId, expectedStatus: "received", targetStatus: "ready" });
  return order;
}

/** Returns the id of an unpaid order in `status`, for a new customer named `name`. */
export async function addOrderFor(client, name, status = "received") {
  const { orderId } = await addOrder(client, { customerId: await addCustomer(client, { name }) });
  await advanceToStatus(client, orderId, status);
  return orderId;
}
