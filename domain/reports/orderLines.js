// The rules check an order's totals and not its lines, so a stored line can hold any value.
import { z } from "zod";
import { sumBy } from "../collections.js";
import { MAX_AMOUNT_IDR } from "../money.js";
import { calculateSubtotal } from "../orders/orderPricing.js";
import { MAX_QUANTITY, SERVICE_UNITS, toHundredths } from "../quantity.js";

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

function isCorrectlyPriced(line) {
  return line.subtotalIdr === calculateSubtotal(line.qty, line.unitPriceIdr);
}

export function hasConsistentLines({ lines, subtotalIdr }) {
  return (
    lines.every((line) => isWellFormedLine(line) && isCorrectlyPriced(line)) &&
    sumBy(lines, (line) => line.subtotalIdr) === subtotalIdr
  );
}
