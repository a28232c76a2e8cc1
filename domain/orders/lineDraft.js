// A line draft, `{ terms, quantityText }`, is an order line while its quantity is being typed.
import { z } from "zod";
import { captureDomainError } from "../captureDomainError.js";
import { formatDecimal, MAX_QUANTITY, parseQuantity } from "../quantity.js";
import { createOrderLine, MAX_LINE_COUNT, measureOrderLine } from "./orderPricing.js";

const QUANTITY_STEPS = { kg: 0.5, pcs: 1, m2: 0.5 };

/** A weight or an area starts blank, so that a default is never billed by mistake. */
export function createLineDraft(service) {
  return { terms: createOrderLine(service, 1), quantityText: service.unit === "pcs" ? "1" : "" };
}

export function toLineDraft(line) {
  return { terms: line, quantityText: formatDecimal(line.measuredQty) };
}

/** A service of the same unit replaces the customer's last one while that has no quantity. */
export function replacesSuggestion(draft, firstDraft) {
  return (
    Boolean(firstDraft?.isSuggested) &&
    firstDraft.quantityText === "" &&
    firstDraft.terms.unit === draft.terms.unit
  );
}

/** The default count of a suggested service does not count as typed. */
export function hasTypedQuantity(lineDrafts) {
  return lineDrafts.some(({ terms, quantityText, isSuggested }) => {
    const isDefaultCount = isSuggested && terms.unit === "pcs" && quantityText === "1";
    return quantityText.trim() !== "" && !isDefaultCount;
  });
}

/** Returns the text one step up (`direction` 1) or down (-1), or null when that is out of range. */
export function stepQuantityText({ terms: { unit }, quantityText }, direction) {
  const { value: qty = 0 } = captureDomainError(() => parseQuantity(quantityText, unit));
  const nextQty = qty + direction * QUANTITY_STEPS[unit];
  return nextQty > 0 && nextQty <= MAX_QUANTITY ? formatDecimal(nextQty) : null;
}

/** Parses a draft into an order line. */
export const lineDraftSchema = z
  .object({ terms: z.any(), quantityText: z.string() })
  .transform(({ terms, quantityText }, context) => {
    const { value, error } = captureDomainError(() => parseQuantity(quantityText, terms.unit));
    if (!error) return measureOrderLine(terms, value);
    const message = quantityText.trim() === "" ? "field/required" : error.code;
    context.addIssue({ code: "custom", path: ["quantityText"], message });
    return z.NEVER;
  });

export const lineDraftsSchema = z
  .array(lineDraftSchema)
  .min(1, "order/no-lines")
  .max(MAX_LINE_COUNT, "order/too-many-lines");

/** Returns the lines of the drafts that have a valid quantity, for a running total. */
export function listValidLines(lineDrafts) {
  return lineDrafts.flatMap((draft) => lineDraftSchema.safeParse(draft).data ?? []);
}
