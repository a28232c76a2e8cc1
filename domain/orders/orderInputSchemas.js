// The inputs of the order operations. They carry the cashier's intent, and no price.
import { z } from "zod";
import {
  createParserSchema,
  idSchema,
  noteSchema,
  optionalRupiahSchema,
  positiveRupiahSchema,
  reasonSchema,
  rupiahSchema,
} from "../fieldSchemas.js";
import { tendersSchema } from "../payments/paymentSchemas.js";
import { saveIdSchema } from "../saves/saveIdSchema.js";
import { parsePercent } from "./discount.js";
import { orderDetailsSchema } from "./order.js";
import { MAX_LINE_COUNT } from "./orderPricing.js";

// Pricing checks `measuredQty`, whose limits depend on the service's unit.
const optionalLineInputsSchema = z
  .array(z.strictObject({ serviceId: idSchema, measuredQty: z.number() }))
  .max(MAX_LINE_COUNT, "order/too-many-lines");
export const lineInputsSchema = optionalLineInputsSchema.min(1, "order/no-lines");

// A past time is valid, because a pending save can be sent long after it was entered.
const dueAtSchema = z.iso.datetime().pipe(z.coerce.date().min(new Date(0)));

/** Blank input is null. */
export const optionalPercentSchema = createParserSchema(parsePercent, null);

export function toLineInput({ serviceId, measuredQty }) {
  return { serviceId, measuredQty };
}

/** `expectedReward` holds the terms of `rewardId` that the cashier saw. */
const deductionsInputSchema = z.object({
  discountIdr: optionalRupiahSchema,
  discountPercent: optionalPercentSchema,
  pointsRedeemed: optionalRupiahSchema,
  rewardId: idSchema.nullable().default(null),
  expectedReward: z.object({ costPoints: z.int(), discountIdr: z.int() }).nullable().default(null),
});

export function toDeductionsInput({ discountIdr, discountPercent, pointsRedeemed, reward }) {
  return {
    discountIdr,
    discountPercent,
    pointsRedeemed,
    rewardId: reward?.id ?? null,
    expectedReward: reward && { costPoints: reward.costPoints, discountIdr: reward.discountIdr },
  };
}

/** `usePackages` is null for the default. `expectedPackageUses` holds what the cashier saw. */
const packageFields = {
  usePackages: z.boolean().nullable().default(null),
  expectedPackageUses: z
    .array(z.object({ customerPackageId: idSchema, qty: z.number() }))
    .max(MAX_LINE_COUNT)
    .default([]),
};

const saleSchema = orderDetailsSchema.extend({
  ...deductionsInputSchema.shape,
  ...packageFields,
  saveId: saveIdSchema,
  lines: lineInputsSchema,
  deliveryFeeIdr: optionalRupiahSchema,
  expectedTotalIdr: rupiahSchema,
  tenders: tendersSchema.default([]),
  surplusToDeposit: z.boolean().default(false),
  sessionId: idSchema.nullable().default(null),
  dueAt: dueAtSchema.nullable().default(null),
});

/** An unweighed order has no `lines`. `requestedServiceIds` are offered first when it is weighed. */
export const createOrderSchema = saleSchema
  .extend({
    branchId: idSchema,
    customerId: idSchema,
    lines: optionalLineInputsSchema,
    isUnweighed: z.boolean().default(false),
    requestedServiceIds: z.array(idSchema).max(MAX_LINE_COUNT).default([]),
  })
  .refine(({ lines, isUnweighed }) => isUnweighed || lines.length > 0, "order/no-lines")
  .refine(({ lines, isUnweighed }) => !isUnweighed || lines.length === 0);

export const weighOrderSchema = saleSchema.extend({ orderId: idSchema, customerId: idSchema });

const revisionSchema = z.int().positive();
const orderCorrectionSchema = z.object({
  saveId: saveIdSchema,
  orderId: idSchema,
  reason: reasonSchema,
});

/** An absent optional field stays as it is. A null `dueAt` follows the lines. */
export const editOrderSchema = orderCorrectionSchema.extend({
  ...packageFields,
  expectedRevision: revisionSchema,
  expectedTotalIdr: rupiahSchema,
  lines: lineInputsSchema,
  deductions: deductionsInputSchema.optional(),
  deliveryFeeIdr: z.int().min(0).optional(),
  details: orderDetailsSchema.optional(),
  dueAt: dueAtSchema.nullish(),
  reason: noteSchema.default(""),
});

export const cancelOrderSchema = orderCorrectionSchema.extend({ expectedRevision: revisionSchema });

/** Without `expectedTotalIdr`, the total must stay as it is. */
export const changeOrderCustomerSchema = orderCorrectionSchema.extend({
  customerId: idSchema,
  expectedRevision: revisionSchema,
  expectedTotalIdr: z.int().optional(),
});

export const writeOffOrderSchema = orderCorrectionSchema.extend({
  expectedBalanceIdr: positiveRupiahSchema,
});

export const reverseWriteOffSchema = orderCorrectionSchema.extend({
  expectedWrittenOffIdr: positiveRupiahSchema,
});
