// An opening debt is what a customer owed before Lipat: a delivered order without lines. It is no
// sale and no visit, and it earns no points. Collecting it is revenue, like any payment.
import { DomainError } from "../DomainError.js";
import { assertPositiveRupiah } from "../money.js";
import { createStaffStamp } from "../stamp.js";
import { planDelete } from "../writes.js";
import { createOrderFields } from "./order.js";
import { formatOrderCode } from "./orderCode.js";
import { createPricingWithoutLines } from "./orderPricing.js";
import { planOrderRevision } from "./planOrderRevision.js";
import { planTotalsChange } from "./revision/customerWrites.js";

/** Opening debts have their own numbers, so undoing one leaves no gap in a branch's codes. */
export const OPENING_DEBT_COUNTER_PATH = "orderCounters/openingDebts";

// Longer than any branch's prefix.
const CODE_PREFIX = "PIUTANG";

/** `records` is `{ business, staff, branch, customer }`. Returns the plan of `planOrderRevision`. */
export function planOpeningDebt(records, { orderId, sequenceNumber, amountIdr }, at) {
  const { staff, branch, customer } = records;
  assertPositiveRupiah(amountIdr);
  const stamp = createStaffStamp(staff, at);
  const fields = {
    ...createOrderFields({
      code: formatOrderCode(CODE_PREFIX, sequenceNumber),
      branchId: branch.id,
      customer,
      pricing: createPricingWithoutLines(amountIdr),
      details: { pieceCount: null, fragrance: "", note: "", hasManualDueAt: false },
      dueAt: at,
      stamp,
    }),
    isOpeningDebt: true,
    status: "delivered",
    timeline: { received: stamp, delivered: stamp },
  };
  return planOrderRevision({ ...records, order: null }, { orderId, fields, at });
}

/** Throws when `order` has had a payment or any other revision, or has a photo. */
export function planOpeningDebtRemoval(order) {
  if (order.revision > 1 || order.photoPaths.length > 0) {
    throw new DomainError("import/record-used", `order ${order.code} changed after its import`);
  }
  return [planDelete(`orders/${order.id}`), planTotalsChange(order, -1)];
}
