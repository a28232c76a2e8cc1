import { z } from "zod";
import { nameSchema } from "../fieldSchemas.js";
import { saveIdSchema } from "./saveIdSchema.js";

/** Names a pending save. Only one that version 1.0 persisted has a `collectionName`. */
export const pendingSaveSchema = z.object({
  saveId: saveIdSchema,
  operation: nameSchema,
  collectionName: z.enum(["cashMovements", "expenses", "orders", "payments"]).nullish(),
});
