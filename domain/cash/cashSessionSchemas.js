import { z } from "zod";
import { noteSchema, positiveRupiahSchema, rupiahSchema } from "../fieldSchemas.js";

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
