// The inputs of the order operations. They carry the cashier's intent, and no price.
import { z } from "zod";
import {
  createParserSchema,
  idSchema,
  optionalRupiahSchema,
  reasonSchema,
  rupiahSchema,
} from "../fieldSchemas.js";
import { tendersSchema } from "../payments/paymentSchemas.js";
import { saveIdSchema } from "../saves/saveIdSchema.js";
import { parsePercent } from "./discount.js";
import { orderDetailsSchema } from "./order.js";
import { MAX_LINE_COUNT } from "./orderPricing.js";

// Pricing checks `measuredQty`, whose limits depend on the service's unit.
const lineInputsSchema = z
  .array(z.strictObject({ serviceId: idSchema, measuredQty: z.number() }))
  .min(1, "order/no-lines")
  .max(MAX_LINE_COUNT, "order/too-many-lines");

// A past time is valid, because a pending save can be sent long after it was entered.
const dueAtSchema = z.iso.datetime().pipe(z.coerce.date().min(new Date(0)));

/** Blank input is null. */
export const optionalPercentSchema = createParserSchema(parsePercent, null);

export function toLineInput({ serviceId, measuredQty }) {
  return { serviceId, measuredQty };
}

export const createOrderSchema = orderDetailsSchema.extend({
  saveId: saveIdSchema,
  branchId: idSchema,
  customerId: idSchema,
  lines: lineInputsSchema,
  discountIdr: optionalRupiahSchema,
  discountPercent: optionalPercentSchema,
  pointsRedeemed: optionalRupiahSchema,
  rewardId: idSchema.nullable().default(null),
  deliveryFeeIdr: optionalRupiahSchema,
  expectedTotalIdr: rupiahSchema,
  tenders: tendersSchema.default([]),
  sessionId: idSchema.nullable().default(null),
  dueAt: dueAtSchema.nullable().default(null),
});

export const editOrderSchema = z.object({
  saveId: saveIdSchema,
  orderId: idSchema,
  expectedRevision: z.int().positive(),
  expectedTotalIdr: rupiahSchema,
  lines: lineInputsSchema,
  reason: reasonSchema,
});

export const cancelOrderSchema = z.object({
  saveId: saveIdSchema,
  orderId: idSchema,
  reason: reasonSchema,
});
