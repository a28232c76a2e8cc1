import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { createParserSchema, idSchema, nameSchema, noteSchema } from "../fieldSchemas.js";
import { formatQuantity, MAX_QUANTITY, parseQuantity, toHundredths } from "../quantity.js";
import { normalizeText } from "../text.js";

const MAX_UNIT_LENGTH = 12;

/** Parses a quantity that may be 0, and may end in `unit`. */
function parseStockQuantity(input, unit = "") {
  const unitText = unit.toLowerCase();
  const [, numberText, suffix] = /^([-\d.,]*) ?(.*)$/.exec(normalizeText(input).toLowerCase());
  if (suffix !== "" && suffix !== unitText) {
    throw new DomainError("quantity/invalid", `input "${input}" is not a quantity in "${unit}"`);
  }
  if (/^0+([.,]0*)?$/.test(numberText)) return 0;
  return parseQuantity(numberText, unitText === "pcs" ? "pcs" : "kg");
}

export const stockItemSchema = z
  .object({
    branchId: idSchema,
    name: nameSchema,
    unit: nameSchema.max(MAX_UNIT_LENGTH, "stock/unit-too-long"),
    qty: createParserSchema(parseStockQuantity, 0),
    lowAt: createParserSchema(parseStockQuantity, 0),
  })
  .refine(({ unit, qty }) => unit.toLowerCase() !== "pcs" || Number.isInteger(qty), {
    path: ["qty"],
    message: "quantity/not-whole",
  });

/** `kind` is "receive", "use" or "correct". A correction's `qty` is the counted quantity. */
export function createStockChangeSchema(kind, unit) {
  return z.object({
    qty: createParserSchema((input) => parseStockQuantity(input, unit)).refine(
      (qty) => kind === "correct" || qty > 0,
      "quantity/not-positive",
    ),
    note: kind === "correct" ? noteSchema.min(1, "field/required") : noteSchema.default(""),
  });
}

/** `isLow` is stored because a query cannot compare two fields. */
export function createStockLevelFields({ qty, lowAt }) {
  return { qty, lowAt, isLow: qty <= lowAt };
}

/** Returns `{ changes, logFields }` for a change that matches createStockChangeSchema. */
export function createStockChange(item, { kind, qty, note }) {
  const currentHundredths = toHundredths(item.qty);
  const nextHundredths = {
    receive: currentHundredths + toHundredths(qty),
    use: currentHundredths - toHundredths(qty),
    correct: toHundredths(qty),
  }[kind];

  if (nextHundredths < 0) {
    throw new DomainError("stock/insufficient", `qty ${qty} exceeds the stock of ${item.qty}`, {
      quantity: formatQuantity(item.qty, item.unit),
    });
  }
  if (nextHundredths > toHundredths(MAX_QUANTITY)) {
    throw new DomainError("stock/too-large", `qty ${item.qty} + ${qty} exceeds ${MAX_QUANTITY}`);
  }
  const changes = createStockLevelFields({ qty: nextHundredths / 100, lowAt: item.lowAt });
  const deltaQty = (nextHundredths - currentHundredths) / 100;
  return { changes, logFields: { kind, qty: changes.qty, deltaQty, note } };
}
