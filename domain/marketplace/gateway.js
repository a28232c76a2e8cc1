import { z } from "zod";
import { phoneSchema } from "../fieldSchemas.js";
import { normalizeText } from "../text.js";

export const GATEWAY_MODES = ["production", "sandbox"];
export const PAYMENT_RETURN_URL = "lipat://payments/finish";

const serverKeySchema = z
  .string("field/required")
  .overwrite((text) => normalizeText(text).replace(/ /g, ""))
  .min(1, "field/required")
  .refine((key) => !/-client-/i.test(key), "gateway/client-key")
  .regex(/^[\w-]{8,200}$/, "gateway/invalid-key");

/** A blank `serverKey` keeps the saved key. */
export const gatewayConnectionSchema = z.object({
  gateway: z.literal("midtrans"),
  mode: z.enum(GATEWAY_MODES, "field/required"),
  serverKey: z.preprocess((key) => key || null, serverKeySchema.nullable()),
  sellerPhone: phoneSchema,
});
