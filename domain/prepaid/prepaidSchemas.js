// The inputs of the prepaid operations. A form schema holds the typed part of an input.
import { z } from "zod";
import {
  idSchema,
  optionalRupiahSchema,
  positiveRupiahSchema,
  reasonSchema,
  rupiahSchema,
} from "../fieldSchemas.js";
import { DEPOSIT_METHOD, PAYMENT_METHODS } from "../payments/payment.js";
import { tendersSchema } from "../payments/paymentSchemas.js";
import { saveIdSchema } from "../saves/saveIdSchema.js";
import { balanceQuantitySchema, packageTermsSchema } from "./catalogPackage.js";

/** `expectedRevision` is 0 for a new package. */
export const savePackageSchema = z.object({
  packageId: idSchema,
  expectedRevision: z.int().nonnegative(),
  terms: packageTermsSchema,
});

export const setPackageArchivedSchema = z.object({ packageId: idSchema, archived: z.boolean() });

const receiptFields = {
  saveId: saveIdSchema,
  customerId: idSchema,
  branchId: idSchema,
  sessionId: idSchema,
};

const saleSchema = z.object({
  ...receiptFields,
  tenders: tendersSchema
    .min(1)
    .refine((tenders) => tenders.every(({ method }) => method !== DEPOSIT_METHOD), "input/invalid"),
});

export const topUpFormSchema = z.object({ amountIdr: positiveRupiahSchema });
export const topUpDepositSchema = saleSchema.extend(topUpFormSchema.shape);

export const sellPackageSchema = saleSchema.extend({
  packageId: idSchema,
  expectedRevision: z.int().positive(),
});

export const voidPrepaidSaleSchema = z.object({
  saveId: saveIdSchema,
  entryId: idSchema,
  reason: reasonSchema,
});

export const payoutFormSchema = z.object({
  amountIdr: positiveRupiahSchema,
  method: z.enum(PAYMENT_METHODS),
  reason: reasonSchema,
});
export const payOutDepositSchema = payoutFormSchema.extend({
  ...receiptFields,
  expectedDepositIdr: z.int(),
});

export const depositAdjustmentFormSchema = z.object({
  paidIdr: rupiahSchema,
  bonusIdr: optionalRupiahSchema,
  reason: reasonSchema,
});
export const adjustDepositSchema = depositAdjustmentFormSchema.extend({
  saveId: saveIdSchema,
  customerId: idSchema,
  branchId: idSchema,
  expectedDepositIdr: z.int(),
});

const customerPackageFields = { saveId: saveIdSchema, customerPackageId: idSchema };

export const packageAdjustmentFormSchema = z.object({
  remainingQty: balanceQuantitySchema,
  reason: reasonSchema,
});
export const adjustPackageSchema = packageAdjustmentFormSchema.extend({
  ...customerPackageFields,
  expectedRemainingQty: z.number(),
});

export const extensionFormSchema = z.object({ lastDay: z.date(), reason: reasonSchema });
export const extendPackageSchema = z.object({
  ...customerPackageFields,
  validThrough: z.iso.date(),
  reason: reasonSchema,
});

export const packageReminderSchema = z.object({ customerId: idSchema });
