import { z } from "zod";
import { noteSchema, positiveRupiahSchema, reasonSchema, rupiahSchema } from "../fieldSchemas.js";

export const sessionOpeningSchema = z.object({ openingIdr: rupiahSchema });

export const sessionClosingSchema = z.object({
  closingCountIdr: rupiahSchema,
  closingNote: noteSchema,
});

export const cashMovementSchema = z.object({
  amountIdr: positiveRupiahSchema,
  reason: reasonSchema,
});
