import { z } from "zod";
import { positiveRupiahSchema } from "./fieldSchemas.js";
import { PAYMENT_METHODS } from "./payment.js";

export const tenderSchema = z.object({
  method: z.enum(PAYMENT_METHODS),
  tenderedIdr: positiveRupiahSchema,
});
