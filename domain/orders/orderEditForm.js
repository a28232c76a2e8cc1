import { z } from "zod";
import { noteSchema, optionalRupiahSchema } from "../fieldSchemas.js";
import { lineDraftsSchema, toLineDraft } from "./lineDraft.js";
import { orderDetailsSchema } from "./order.js";
import { changesPricing, getManualDueAt, serializeDeductions } from "./orderEdit.js";

export const orderEditFormSchema = orderDetailsSchema.extend({
  lines: lineDraftsSchema,
  deductions: z.any(),
  deliveryFeeIdr: optionalRupiahSchema,
  dueAt: z.date().nullable(),
  reason: noteSchema,
});

export function toEditFormValues(order) {
  const { lines, deductions, pieceCount, fragrance, note } = order;
  return {
    lines: lines.map(toLineDraft),
    deductions,
    deliveryFeeIdr: order.deliveryFeeIdr || "",
    pieceCount: String(pieceCount ?? ""),
    fragrance,
    note,
    dueAt: getManualDueAt(order),
    reason: "",
  };
}

/** Returns the form's fields, apart from its lines, in which two revisions of an order differ. */
function listChangedFields(baseOrder, order) {
  const [baseValues, values] = [baseOrder, order].map((revision) => ({
    deductions: serializeDeductions(revision.deductions),
    deliveryFeeIdr: revision.deliveryFeeIdr,
    pieceCount: revision.pieceCount,
    fragrance: revision.fragrance,
    note: revision.note,
    dueAt: getManualDueAt(revision)?.getTime(),
  }));
  return Object.keys(values).filter((field) => values[field] !== baseValues[field]);
}

/** A payment is no edit. */
export function isEditedSince(baseOrder, order) {
  return (
    baseOrder.customerId !== order.customerId ||
    changesPricing(baseOrder, order) ||
    listChangedFields(baseOrder, order).length > 0
  );
}

function rebaseLineDrafts(lineDrafts, baseLines, lines) {
  const findLine = (candidates, serviceId) =>
    candidates.find((line) => line.serviceId === serviceId);
  const isChanged = ({ serviceId }) =>
    findLine(baseLines, serviceId)?.measuredQty !== findLine(lines, serviceId)?.measuredQty;
  return [
    ...lineDrafts
      .filter(({ terms }) => !isChanged(terms))
      .map(({ terms, quantityText }) => ({ terms, quantityText })),
    ...lines.filter(isChanged).map(toLineDraft),
  ];
}

/**
 * Returns the form's `values` with another device's changes from `baseOrder` to `order`. Those
 * replace the user's own in the same line or field, so a second save never undoes them unseen.
 */
export function rebaseEditFormValues(values, baseOrder, order) {
  const storedValues = toEditFormValues(order);
  const entries = listChangedFields(baseOrder, order).map((field) => [field, storedValues[field]]);
  return {
    ...values,
    ...Object.fromEntries(entries),
    lines: rebaseLineDrafts(values.lines, baseOrder.lines, order.lines),
  };
}
