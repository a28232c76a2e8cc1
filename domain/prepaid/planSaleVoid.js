import { DomainError } from "../DomainError.js";
import { getVoidId } from "../payments/payment.js";
import { assertPaymentVoidable, createVoidEntry } from "../payments/paymentReversal.js";
import { isEntryUnspent } from "./entry.js";
import { planPaidEntry } from "./planReceipt.js";

/** Returns the change that takes back all that the sale or opening `entry` gave. */
export function describeVoid({ entry, customer, customerPackages = [] }, reason) {
  const { id, kind, branchId, code, packageName, packageChange } = entry;
  const customerPackage = customerPackages.find(
    (other) => other.id === packageChange?.customerPackageId,
  );
  if (!isEntryUnspent(entry, { customer, customerPackage })) {
    throw new DomainError("prepaid/spent", `the balance that entry ${id} added is partly spent`);
  }

  // Subtraction from 0 avoids -0, which Firestore stores as a double.
  return {
    id: getVoidId(id),
    kind: "void",
    voidedEntryId: id,
    voidedKind: kind,
    branchId,
    code,
    packageName,
    reason,
    depositDeltaIdr: 0 - entry.depositDeltaIdr,
    bonusDeltaIdr: 0 - entry.bonusDeltaIdr,
    points: 0 - entry.points,
    customerPackage: customerPackage && {
      ...customerPackage,
      remainingQty: 0,
      expiredQty: 0,
      voided: true,
    },
  };
}

/**
 * Voids a top-up or a package sale, for whoever may void its `payments`. `records` is `{ business,
 * staff, entry, customer, customerPackages, payments, cashSession, existingVoid }`, where
 * `cashSession` is the sale's.
 */
export function planSaleVoid(records, { reason }, at) {
  const { entry, payments, existingVoid } = records;
  if (existingVoid) throw new DomainError("prepaid/already-voided", `entry ${entry.id} has a void`);
  assertPaymentVoidable({ ...records, payment: payments[0] });

  const voidPayments = payments.map((payment) => createVoidEntry({ ...records, payment }, reason));
  return planPaidEntry(records, describeVoid(records, reason), voidPayments, at);
}
