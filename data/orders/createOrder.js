import { DomainError } from "../../domain/DomainError.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertRedeemable } from "../../domain/loyalty/points.js";
import { createOrderFields, orderDetailsSchema } from "../../domain/orders/order.js";
import { formatOrderCode } from "../../domain/orders/orderCode.js";
import { calculateDueAt, calculateOrderPricing } from "../../domain/orders/orderPricing.js";
import { calculatePayment, getChange } from "../../domain/payments/payment.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../domain/roles.js";
import { getCashSessionReference } from "../cash/queries.js";
import { getCustomerReference } from "../customers/queries.js";
import { getPaymentReference } from "../payments/queries.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { createStamp } from "../stamps.js";
import { getOrderReference } from "./queries.js";
import { writeOrderRevision } from "./writes.js";

function createFirstPayment(paymentId, totalIdr, { method, tenderedIdr }) {
  const { amountIdr } = calculatePayment({ balanceIdr: totalIdr, method, tenderedIdr });
  return { id: paymentId, kind: "payment", method, amountIdr, tenderedIdr };
}

function assertSameOrder(savedOrder, savedPayment, input) {
  const {
    branch,
    customerId,
    lines,
    discountIdr = 0,
    pointsRedeemed = 0,
    rewardId,
    tender,
  } = input;
  const pricing = { lines, discountIdr, ...(rewardId ? { rewardId } : { pointsRedeemed }) };
  assertSameInput(
    { ...savedOrder, payment: savedPayment },
    {
      customerId,
      originBranchId: branch.id,
      payment: tender ? { method: tender.method, tenderedIdr: tender.tenderedIdr } : null,
      ...parseInput(orderDetailsSchema, input),
      // A correction replaces the pricing that the order was created with.
      ...(savedOrder.lastCorrectionId === null && pricing),
    },
  );
}

/**
 * Saves an order in `branch`, and returns `{ orderId, code, changeIdr }`. `lines` come from
 * `createOrderLine`; `tender` is `{ sessionId, method, tenderedIdr }`, or null to pay later.
 * Repeating the call returns the saved result.
 */
export function createOrder(client, input) {
  const { orderId, branch, customerId, lines, discountIdr, pointsRedeemed, rewardId, tender } =
    input;
  const paymentId = `${orderId}-payment`;
  const references = {
    savedOrder: getOrderReference(client, orderId),
    savedPayment: getPaymentReference(client, paymentId),
    business: getBusinessDocument(client),
    counter: getBusinessDocument(client, "orderCounters", branch.id),
    customer: getCustomerReference(client, customerId),
    cashSession: getCashSessionReference(client, tender?.sessionId),
    reward: rewardId ? getBusinessDocument(client, "rewards", rewardId) : null,
  };

  return runSave(client, references, (transaction, records) => {
    const { savedOrder, savedPayment, business, counter, customer, cashSession, reward } = records;
    if (savedOrder) {
      assertSameOrder(savedOrder, savedPayment, input);
      return { orderId, code: savedOrder.code, changeIdr: getChange(savedPayment) };
    }

    assertBranchAccess(client.staff, CASHIER_ROLES, branch.id);
    if (!customer || customer.deleted) {
      throw new DomainError("customer/not-found", `customerId ${customerId} is missing or deleted`);
    }
    if (rewardId && !reward) {
      throw new DomainError("points/reward-not-found", `rewardId ${rewardId} does not exist`);
    }
    const pricing = calculateOrderPricing({ lines, discountIdr, pointsRedeemed, reward });
    assertRedeemable(customer, pricing.pointsRedeemed);

    const lastNumber = (counter?.lastNumber ?? 0) + 1;
    const code = formatOrderCode(branch.codePrefix, lastNumber);
    const changes = createOrderFields({
      code,
      branchId: branch.id,
      customer,
      pricing,
      details: parseInput(orderDetailsSchema, input),
      dueAt: input.dueAt ?? calculateDueAt(lines, new Date()),
      delivery: input.delivery ?? false,
      stamp: createStamp(client),
    });
    const payment = tender ? createFirstPayment(paymentId, pricing.totalIdr, tender) : null;

    transaction.set(references.counter, { lastNumber, lastOrderId: orderId });
    writeOrderRevision(client, transaction, {
      orderId,
      previousOrder: null,
      business,
      changes,
      cashSession,
      payment,
    });
    return { orderId, code, changeIdr: getChange(payment) };
  });
}
