import { z } from "zod";
import { hasDuplicates } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { idSchema, noteSchema } from "../fieldSchemas.js";
import { lineDraftSchema } from "../orders/lineDraft.js";
import { lineInputsSchema } from "../orders/orderInputSchemas.js";
import { calculateOrderPricing, measureOrderLine } from "../orders/orderPricing.js";
import { assertNotCancelled } from "../orders/orderStatus.js";
import { planOrderCreation } from "../orders/planOrderCreation.js";
import { saveIdSchema } from "../saves/saveIdSchema.js";
import { createStaffStamp } from "../stamp.js";
import { planUpdate } from "../writes.js";
import { assertUnresolved, resolutionSchema } from "./complaint.js";

export const createRewashOrderSchema = z.object({
  saveId: saveIdSchema,
  complaintId: idSchema,
  lines: lineInputsSchema.refine(
    (lines) => !hasDuplicates(lines.map(({ serviceId }) => serviceId)),
  ),
  outcomeNote: noteSchema.default(""),
});

/** A blank or zero quantity leaves the line out. */
const optionalLineDraftSchema = z.preprocess(
  (draft) => (/^[\s0.,]*$/.test(draft.quantityText) ? null : draft),
  lineDraftSchema.nullable(),
);

/** `lines` holds a draft for each line of the order, and counts only for the outcome "rewashed". */
export const resolutionFormSchema = z.preprocess(
  (values) => (values.outcome === "rewashed" ? values : { ...values, lines: [] }),
  resolutionSchema.extend({
    lines: z.array(optionalLineDraftSchema).transform((lines) => lines.filter(Boolean)),
  }),
);

function createRewashLine(order, { serviceId, measuredQty }) {
  const line = order.lines.find((candidate) => candidate.serviceId === serviceId);
  if (!line || measuredQty > line.measuredQty) {
    throw new DomainError(
      "complaint/rewash-exceeds-order",
      `order ${order.code} has less than measuredQty ${measuredQty} of service ${serviceId}`,
    );
  }
  return measureOrderLine({ ...line, unitPriceIdr: 0, minimumQty: 0 }, measuredQty);
}

/**
 * Resolves a complaint with the new order `input.saveId`, which repeats some of its order's lines at
 * no charge. `records` is `{ business, staff, complaint, order, customer, branch, counter }`.
 */
export function planRewash(records, input, at) {
  const { staff, complaint, order } = records;
  assertUnresolved(complaint);
  assertNotCancelled(order);

  const lines = input.lines.map((line) => createRewashLine(order, line));
  const orderInput = {
    saveId: input.saveId,
    branchId: complaint.branchId,
    customerId: order.customerId,
    pricing: calculateOrderPricing({ lines }),
    rewashOf: { orderId: order.id, code: order.code, complaintId: complaint.id },
    pieceCount: null,
    fragrance: order.fragrance,
    note: complaint.reopenReason ?? complaint.text,
    tenders: [],
  };
  const plan = planOrderCreation(records, orderInput, at);
  const rewashOrder = { orderId: plan.order.id, code: plan.order.code };
  const complaintWrite = planUpdate(`complaints/${complaint.id}`, {
    status: "resolved",
    timeline: { ...complaint.timeline, resolved: createStaffStamp(staff, at) },
    outcome: "rewashed",
    outcomeNote: input.outcomeNote,
    rewashOrder,
  });
  return { rewashOrder, writes: [...plan.writes, complaintWrite] };
}
