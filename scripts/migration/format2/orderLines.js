// Format 1's rules checked an order's totals and not its lines, so a line can hold any value.
import { z } from "zod";
import { sumBy } from "../../../domain/collections.js";
import { UNLISTED_SERVICE_ID } from "../../../domain/reports/orderLines.js";

const quantitySchema = z.number().min(0).max(9999.99).multipleOf(0.01);
const rupiahSchema = z.int().min(0).max(1_000_000_000);
const format1LineSchema = z.object({
  serviceId: z.string().max(80),
  name: z.string().max(80),
  unit: z.enum(["kg", "pcs", "m2"]),
  qty: quantitySchema.positive(),
  measuredQty: quantitySchema.positive(),
  minimumQty: quantitySchema,
  unitPriceIdr: rupiahSchema,
  subtotalIdr: rupiahSchema,
  turnaroundHours: z.int().min(0).max(720),
  requiresIroning: z.boolean(),
});

function createRemainderLine({ requiresIroning }, subtotalIdr) {
  return {
    serviceId: null,
    name: "Layanan lain",
    unit: "pcs",
    qty: 1,
    measuredQty: 1,
    minimumQty: 0,
    unitPriceIdr: subtotalIdr,
    subtotalIdr,
    turnaroundHours: 0,
    requiresIroning,
  };
}

function listWellFormedLines(order) {
  const lines = order.lines.flatMap((line) => format1LineSchema.safeParse(line).data ?? []);
  const remainderIdr = order.subtotalIdr - sumBy(lines, (line) => line.subtotalIdr);
  if (remainderIdr > 0 || lines.length === 0) lines.push(createRemainderLine(order, remainderIdr));
  return lines;
}

/**
 * Replaces malformed lines with one line for the rest of `subtotalIdr`, and marks each line whose
 * service is not in the catalog as unlisted. The order's own amounts do not change.
 */
export async function repairLines(order, { listRecords }) {
  const isFormat1 = "lastPaymentId" in order;
  if (!isFormat1) return order;

  const serviceIds = (await listRecords("services")).map(({ id }) => id);
  const lines = listWellFormedLines(order).map((line, index) =>
    serviceIds.includes(line.serviceId)
      ? line
      : { ...line, serviceId: `${UNLISTED_SERVICE_ID}-${index + 1}` },
  );
  return { ...order, lines };
}
