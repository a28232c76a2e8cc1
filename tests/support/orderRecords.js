// In-memory records for tests of pure functions.
import { BUSINESSES, SERVICES } from "../../dev/demoData/catalog.js";
import { createOrderFields } from "../../domain/orders/order.js";
import { calculateBalanceFields } from "../../domain/orders/orderBalance.js";
import { calculateOrderPricing, createOrderLine } from "../../domain/orders/orderPricing.js";

export const RECEIPT_URL =
  "https://asia-southeast2-lipat-example.cloudfunctions.net/web/n/Hq3vB7nXc2LpT9sWd4Ke/Zx81kQ0aPLm3Tt7YcV2b/0123456789abcdef0123456789abcdef";

/** Returns a line of Kiloan, Rp7.000 a kg with a minimum of 3 kg, unless `terms` differ. */
export function createLine(qty, terms) {
  return createOrderLine({ ...SERVICES[0], ...terms }, qty);
}

/** Returns `{ business, branch, order, receiptUrl }`, with an unpaid order of Rp24.500 by default. */
export function createOrderRecords({
  lines = [createLine(3.5)],
  discountIdr,
  pointsRedeemed,
  reward,
  ...overrides
} = {}) {
  const [business] = BUSINESSES;
  const [branch] = business.branches;
  const fields = createOrderFields({
    code: "TBT-0412",
    branchId: branch.id,
    customer: { id: "rina", name: "Rina Wulandari", phone: null },
    pricing: calculateOrderPricing({ lines, discountIdr, pointsRedeemed, reward }),
    details: { pieceCount: null, fragrance: "", note: "", hasManualDueAt: false },
    dueAt: new Date("2027-01-10T07:00:00Z"),
    stamp: { staffId: "sari", staffName: "Sari", at: new Date("2027-01-08T07:00:00Z") },
  });
  const order = { id: "Zx81kQ0aPLm3Tt7YcV2b", ...fields, ...overrides };
  return {
    business,
    branch,
    receiptUrl: RECEIPT_URL,
    order: { ...order, ...calculateBalanceFields(null, order, 0.01) },
  };
}
