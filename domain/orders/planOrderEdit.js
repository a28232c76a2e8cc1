import { DomainError } from "../DomainError.js";
import { CASHIER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { priceEditedOrder } from "./catalogPricing.js";
import { assertOrderChangeable } from "./orderAccess.js";
import { assertOrderStatus } from "./orderStatus.js";
import { planOrderRevision } from "./planOrderRevision.js";

// An order document holds its corrections, and every list downloads it.
const MAX_CORRECTION_COUNT = 50;

function assertExpectedRevision(order, expectedRevision) {
  const { code, revision, lastCorrectionId, lines, totalIdr, paidIdr } = order;
  if (revision === expectedRevision) return;
  throw new DomainError(
    "order/revision-changed",
    `order ${code} has revision ${revision}, not expectedRevision ${expectedRevision}`,
    { revision, lastCorrectionId, lines, totalIdr, paidIdr },
  );
}

function assertCorrectionCount({ code, corrections }) {
  if (Object.keys(corrections).length < MAX_CORRECTION_COUNT) return;
  throw new DomainError(
    "order/too-many-corrections",
    `order ${code} has ${MAX_CORRECTION_COUNT} corrections`,
    { maxCount: MAX_CORRECTION_COUNT },
  );
}

function assertTotalAllowed(staff, order, totalIdr) {
  if (staff.role === "owner" || totalIdr >= Math.min(order.paidIdr, order.totalIdr)) return;
  throw new DomainError(
    "order/total-below-paid",
    `totalIdr ${totalIdr} is below paidIdr ${order.paidIdr} for role ${staff.role}`,
    { paidIdr: order.paidIdr },
  );
}

/** Replaces a received order's lines. `records` is `{ business, staff, order, services }`. */
export function planOrderEdit(records, input, at) {
  const { staff, order } = records;
  const { saveId, orderId, expectedRevision, reason } = input;
  assertOrderChangeable(staff, CASHIER_ROLES, order);
  assertOrderStatus(order, ["received"], "order/not-correctable");
  assertExpectedRevision(order, expectedRevision);
  assertCorrectionCount(order);
  const pricing = priceEditedOrder(records, input);
  assertTotalAllowed(staff, order, pricing.totalIdr);

  const correction = {
    ...createStaffStamp(staff, at),
    reason,
    previousTotalIdr: order.totalIdr,
    totalIdr: pricing.totalIdr,
  };
  const fields = {
    ...pricing,
    lastCorrectionId: saveId,
    corrections: { ...order.corrections, [saveId]: correction },
  };
  return planOrderRevision(records, { orderId, fields, at });
}
