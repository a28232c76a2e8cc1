import { planAuditEvent } from "../audit/auditEvent.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { mergeWrites } from "../writes.js";
import { assertDeliveryStatus } from "./delivery.js";
import { assertExpectedHeldCash, planHeldCashRevision } from "./driverCash.js";
import { planDeliveryWrites } from "./planDeliveryWrites.js";

/** Replaces the cash that a driver entered. The difference moves to or from the order's balance. */
export function planCashCorrection(records, { saveId, expectedHeldIdr, heldIdr, reason }, at) {
  const { staff, delivery } = records;
  assertBranchAccess(staff, CASHIER_ROLES, delivery.branchId);
  assertDeliveryStatus(delivery, ["done"]);
  assertExpectedHeldCash([delivery], expectedHeldIdr);
  if (heldIdr === delivery.heldIdr) return [];

  const { order, writes } = planHeldCashRevision(records, heldIdr, at);
  return mergeWrites([
    ...writes,
    ...planDeliveryWrites({ ...records, order }, { [delivery.kind]: { heldIdr } }, at),
    planAuditEvent({
      sourceId: saveId,
      kind: "driverCashCorrection",
      group: "edit",
      stamp: createStaffStamp(staff, at),
      branchId: delivery.branchId,
      amountIdr: heldIdr - delivery.heldIdr,
      reason,
      subject: `${order.code} · ${delivery.driverName}`,
      orderId: order.id,
    }),
  ]);
}
