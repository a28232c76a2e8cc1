import { z } from "zod";
import { positiveRupiahSchema, reasonSchema } from "../fieldSchemas.js";
import { PAYMENT_METHODS } from "./payment.js";

const methodSchema = z.enum(PAYMENT_METHODS);

export const tenderSchema = z.object({ method: methodSchema, tenderedIdr: positiveRupiahSchema });

export const refundSchema = z.object({ method: methodSchema, reason: reasonSchema });
