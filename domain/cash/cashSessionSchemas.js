import { z } from "zod";
import {
  idSchema,
  noteSchema,
  positiveRupiahSchema,
  reasonSchema,
  rupiahSchema,
} from "../fieldSchemas.js";
import { COUNT_FIELDS } from "./cashCorrection.js";

export const sessionOpeningSchema = z.object({ openingIdr: rupiahSchema });

/** Without `remainderIdr`, all of the counted cash stays. */
export const sessionClosingSchema = z
  .object({
    closingCountIdr: rupiahSchema,
    remainderIdr: rupiahSchema.nullable().default(null),
    closingNote: noteSchema.default(""),
  })
  .transform((closing) => ({
    ...closing,
    remainderIdr: closing.remainderIdr ?? closing.closingCountIdr,
  }))
  .refine(({ closingCountIdr, remainderIdr }) => remainderIdr <= closingCountIdr, {
    path: ["remainderIdr"],
    error: "cash-session/remainder-exceeds-count",
  });

export const cashMovementSchema = z
  .object({ amountIdr: positiveRupiahSchema, isDrop: z.boolean(), reason: noteSchema })
  .refine(({ isDrop, reason }) => isDrop || reason !== "", {
    path: ["reason"],
    error: "field/required",
  });

/** `expectedIdr` is the amount of `field` that the user saw. */
export const countCorrectionSchema = z
  .object({
    sessionId: idSchema,
    field: z.enum(COUNT_FIELDS),
    expectedIdr: rupiahSchema,
    amountIdr: rupiahSchema,
    reason: reasonSchema,
  })
  .refine(({ expectedIdr, amountIdr }) => amountIdr !== expectedIdr, {
    path: ["amountIdr"],
    error: "cash-session/count-unchanged",
  });
