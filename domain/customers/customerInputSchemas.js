import { z } from "zod";
import { idSchema, reasonSchema } from "../fieldSchemas.js";

export const customerIdSchema = z.object({ customerId: idSchema });

/** The customer `duplicateId` is merged into `customerId`, who stays. */
export const mergeCustomersSchema = customerIdSchema.extend({
  duplicateId: idSchema,
  reason: reasonSchema,
});
