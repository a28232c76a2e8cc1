// Each schema validates a form and, extended with ids, the input of its callable.
import { z } from "zod";
import { ACCESS_CODE_LENGTH } from "../accessCode.js";
import { createCountSchema } from "../count.js";
import {
  idSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  optionalPhoneSchema,
  photoSchema,
  positiveRupiahSchema,
  reasonSchema,
  timeZoneSchema,
} from "../fieldSchemas.js";
import { PAYMENT_METHODS } from "../payments/payment.js";
import { normalizeCode } from "../text.js";
import { CASH_ENTRY_KINDS } from "./cashBook.js";

const MAX_DUE_DAY = 28;
const MAX_SELECTION_COUNT = 5000;
const MAX_ANNOUNCEMENT_LENGTH = 4000;

export const BANK_FIELDS = ["bankName", "bankAccountNumber", "bankAccountHolder"];

export const idListSchema = z
  .array(idSchema)
  .max(MAX_SELECTION_COUNT)
  .overwrite((ids) => [...new Set(ids)]);

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, "date/invalid");
const daySchema = z.iso.date("date/invalid");

export const communityRequestSchema = z.object({ communityId: idSchema });
export const memberRequestSchema = communityRequestSchema.extend({ memberId: idSchema });

function requireCompleteBankAccount(community, context) {
  const blankFields = BANK_FIELDS.filter((field) => community[field] === "");
  if (blankFields.length === BANK_FIELDS.length) return;
  for (const field of blankFields) {
    context.addIssue({ code: "custom", path: [field], message: "community/bank-incomplete" });
  }
}

export const communitySchema = z
  .object({
    name: nameSchema,
    city: nameSchema,
    timeZone: timeZoneSchema,
    bankName: optionalNameSchema,
    bankAccountNumber: z
      .string()
      .overwrite((text) => normalizeCode(text).replaceAll(".", ""))
      .regex(/^(\d{5,20})?$/, "community/bank-number"),
    bankAccountHolder: optionalNameSchema,
    requiresApproval: z.boolean(),
  })
  .superRefine(requireCompleteBankAccount);

export const joinCodeSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .regex(new RegExp(`^[A-Z0-9]{${ACCESS_CODE_LENGTH}}$`), "community/code-malformed"),
});

export const memberContactSchema = z.object({ phone: optionalPhoneSchema });

export const memberSchema = memberContactSchema.extend({
  name: nameSchema,
  ownerName: optionalNameSchema,
  isExempt: z.boolean(),
});

export const duesPlanSchema = z.object({
  amountIdr: positiveRupiahSchema,
  dueDay: createCountSchema({ min: 1, max: MAX_DUE_DAY, errorCode: "community/due-day" }),
  firstPeriod: monthSchema,
});

/** A null `memberIds` addresses every active member. */
export const oneOffBillSchema = z.object({
  title: nameSchema,
  amountIdr: positiveRupiahSchema,
  dueDate: daySchema,
  memberIds: idListSchema.min(1, "community/no-recipients").nullable(),
});

/** An empty `billIds` settles the oldest bills first. */
export const duesPaymentSchema = z.object({
  amountIdr: positiveRupiahSchema,
  method: z.enum(PAYMENT_METHODS),
  billIds: idListSchema,
  note: noteSchema,
});

export const creditRefundSchema = duesPaymentSchema.pick({ amountIdr: true, method: true });

export const paymentProofSchema = duesPaymentSchema
  .omit({ method: true })
  .extend({ photo: photoSchema });

export const cashEntrySchema = z.object({
  kind: z.enum(CASH_ENTRY_KINDS),
  amountIdr: positiveRupiahSchema,
  description: nameSchema,
  date: daySchema,
  photo: photoSchema.nullable(),
});

export const reminderTemplateSchema = z.object({ reminderTemplate: reasonSchema });

export const proofAcceptanceSchema = duesPaymentSchema.pick({ amountIdr: true });

export const announcementRequestSchema = communityRequestSchema.extend({
  announcementId: idSchema,
});

/** `startsAt`, an ISO 8601 instant, and `location` apply only with `isMeeting`. */
export const announcementSchema = z
  .object({
    title: nameSchema,
    text: z
      .string("field/required")
      .trim()
      .min(1, "field/required")
      .max(MAX_ANNOUNCEMENT_LENGTH, "community/text-too-long"),
    isPinned: z.boolean(),
    isMeeting: z.boolean(),
    startsAt: z.iso.datetime("date/invalid"),
    location: optionalNameSchema,
  })
  .refine(({ isMeeting, location }) => !isMeeting || location !== "", {
    path: ["location"],
    message: "field/required",
  });
