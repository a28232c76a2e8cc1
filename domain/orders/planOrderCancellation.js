import { OWNER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { assertOrderChangeable } from "./orderAccess.js";
import { assertExpectedRevision } from "./orderCorrections.js";
import { assertOrderStatus, IN_PROGRESS_STATUSES } from "./orderStatus.js";
import { planOrderRevision } from "./planOrderRevision.js";

/** `records` is `{ business, staff, order }`. What was paid becomes a refund due. */
export function planOrderCancellation(records, { orderId, expectedRevision, reason }, at) {
  const { staff, order } = records;
  assertOrderChangeable(staff, OWNER_ROLES, order);
  assertOrderStatus(order, IN_PROGRESS_STATUSES, "order/not-cancellable");
  assertExpectedRevision(order, expectedRevision);

  const fields = {
    status: "cancelled",
    cancelReason: reason,
    timeline: { ...order.timeline, cancelled: createStaffStamp(staff, at) },
  };
  return planOrderRevision(records, { orderId, fields, at });
}
