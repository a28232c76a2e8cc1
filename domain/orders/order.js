import { z } from "zod";
import { createParserSchema, noteSchema, optionalNameSchema } from "../fieldSchemas.js";
import { parseQuantity } from "../quantity.js";
import { createOrderSearchTokens } from "../search.js";
import { createReceiptToken } from "../web/links.js";

export const MAX_ORDER_PHOTO_COUNT = 10;

export const orderDetailsSchema = z.object({
  pieceCount: createParserSchema((input) => parseQuantity(input, "pcs"), null),
  fragrance: optionalNameSchema.default(""),
  note: noteSchema.default(""),
});

/** Returns the copy of `customer` that an order holds, for staff who cannot read customers. */
export function createOrderCustomerFields(code, customer) {
  return {
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    searchTokens: createOrderSearchTokens(code, customer),
  };
}

/** Returns a new, unpaid order without its balance fields. `stamp` is `{ staffId, staffName, at }`. */
export function createOrderFields({ code, branchId, customer, pricing, details, dueAt, stamp }) {
  return {
    code,
    branchId,
    originBranchId: branchId,
    cashierId: stamp.staffId,
    ...createOrderCustomerFields(code, customer),
    receiptToken: createReceiptToken(),
    isOpeningDebt: false,
    isUnweighed: false,
    requestedServiceIds: [],
    weighing: null,
    rewashOf: null,
    ...pricing,
    ...details,
    status: "received",
    timeline: { received: stamp },
    workCredits: {},
    corrections: {},
    lastCorrectionId: null,
    cancelReason: null,
    paidIdr: 0,
    prepaid: null,
    writtenOffIdr: 0,
    driverHeldIdr: 0,
    transferId: null,
    rackCode: "",
    photoPaths: [],
    delivery: false,
    hasOpenDelivery: false,
    dueAt,
    createdAt: stamp.at,
  };
}
