import { z } from "zod";
import { createParserSchema } from "../fieldSchemas.js";
import { parsePercent } from "../orders/discount.js";
import { ROUNDING_MODES, ROUNDING_STEPS_IDR } from "../orders/rounding.js";

/** A null `stepIdr` turns rounding off, and a blank `maxDiscountPercent` is no limit. */
export const pricingSettingsSchema = z.object({
  stepIdr: z.literal(ROUNDING_STEPS_IDR).nullable(),
  mode: z.enum(ROUNDING_MODES),
  maxDiscountPercent: createParserSchema(parsePercent, null),
});
