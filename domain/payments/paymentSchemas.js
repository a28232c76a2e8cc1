import { z } from "zod";
import { hasDuplicates } from "../collections.js";
import { idSchema, positiveRupiahSchema, reasonSchema, rupiahSchema } from "../fieldSchemas.js";
import { MAX_UNPAID_ORDER_COUNT } from "../receivables/receivables.js";
import { saveIdSchema } from "../saves/saveIdSchema.js";
import { PAYMENT_METHODS, TENDER_METHODS } from "./payment.js";

const methodSchema = z.enum(PAYMENT_METHODS);

export const tenderSchema = z.object({
  method: z.enum(TENDER_METHODS),
  tenderedIdr: positiveRupiahSchema,
});

/** At most one tender for each method. */
export const tendersSchema = z
  .array(tenderSchema)
  .refine((tenders) => !hasDuplicates(tenders.map(({ method }) => method)), "method is repeated");

export const refundSchema = z.object({ method: methodSchema, reason: reasonSchema });

/** The payment as it should have been recorded. */
const replacementSchema = z.object({
  orderId: idSchema,
  method: z.enum(PAYMENT_METHODS),
  amountIdr: positiveRupiahSchema,
});

export const voidFormSchema = z.discriminatedUnion("isReplaced", [
  z.object({ isReplaced: z.literal(false), reason: reasonSchema }),
  z.object({ isReplaced: z.literal(true), reason: reasonSchema, replacement: replacementSchema }),
]);

export const voidPaymentSchema = z.object({
  saveId: saveIdSchema,
  paymentId: idSchema,
  replacement: replacementSchema.nullable().default(null),
  reason: reasonSchema,
});

export const refundOrderSchema = refundSchema.extend({
  saveId: saveIdSchema,
  orderId: idSchema,
  sessionId: idSchema,
  expectedRefundDueIdr: rupiahSchema,
});

export const settleOrdersSchema = z.object({
  saveId: saveIdSchema,
  orderIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_UNPAID_ORDER_COUNT)
    .refine((orderIds) => !hasDuplicates(orderIds), "order id is repeated"),
  sessionId: idSchema.nullable().default(null),
  tenders: tendersSchema.min(1),
  surplusToDeposit: z.boolean().default(false),
  expectedBalanceIdr: rupiahSchema,
});
