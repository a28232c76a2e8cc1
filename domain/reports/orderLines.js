// Format 1 did not check an order's lines, so a migrated order can have lines of no service.
import { z } from "zod";
import { MAX_AMOUNT_IDR } from "../money.js";
import { MAX_QUANTITY, SERVICE_UNITS, toHundredths } from "../quantity.js";

/** The id under which reports sum those lines. Each line's own `serviceId` starts with it. */
export const UNLISTED_SERVICE_ID = "unlisted";

const storedLineSchema = z.object({
  serviceId: z.string().max(80),
  name: z.string().max(80),
  unit: z.enum(SERVICE_UNITS),
  qty: z
    .number()
    .positive()
    .max(MAX_QUANTITY)
    .refine((qty) => toHundredths(qty) / 100 === qty),
  unitPriceIdr: z.int().min(0).max(MAX_AMOUNT_IDR),
  subtotalIdr: z.int().min(0).max(MAX_AMOUNT_IDR),
});

export function isWellFormedLine(line) {
  return storedLineSchema.safeParse(line).success;
}

export function getReportedServiceId({ serviceId }) {
  return serviceId.startsWith(`${UNLISTED_SERVICE_ID}-`) ? UNLISTED_SERVICE_ID : serviceId;
}
