import { z } from "zod";
import { DomainError } from "../DomainError.js";
import {
  createParserSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  nameSchema,
  noteSchema,
  optionalRupiahSchema,
} from "../fieldSchemas.js";
import {
  formatStockQuantity,
  MAX_STOCK_QUANTITY,
  parseStockQuantity,
  toThousandths,
} from "./stockQuantity.js";

const MAX_UNIT_LENGTH = 12;

function createQuantitySchema(unit, blankValue) {
  return createParserSchema((input) => parseStockQuantity(input, unit), blankValue);
}

/** The quantities are parsed last, because their spelling depends on `unit`. */
function parseItemQuantities(item, context) {
  const quantitySchema = createQuantitySchema(item.unit, 0);
  const { data, error } = z.object({ qty: quantitySchema, lowAt: quantitySchema }).safeParse(item);
  error?.issues.forEach(({ path, message }) => context.addIssue({ code: "custom", path, message }));
  return { ...item, ...data };
}

export const stockItemSchema = z
  .object({
    branchId: idSchema,
    name: nameSchema,
    unit: nameSchema.max(MAX_UNIT_LENGTH, "stock/unit-too-long"),
    qty: z.unknown().default(""),
    lowAt: z.unknown().default(""),
  })
  .transform(parseItemQuantities);

/** `kind` is "receive", "use" or "correct". A correction's `qty` is the counted quantity. */
export function createStockChangeSchema(kind, unit) {
  return z.object({
    qty: createQuantitySchema(unit).refine(
      (qty) => kind === "correct" || qty > 0,
      "quantity/not-positive",
    ),
    note: kind === "correct" ? noteSchema.min(1, "field/required") : noteSchema.default(""),
  });
}

/** A `costIdr` of 0 books no expense. */
export function createStockReceivingSchema(unit) {
  return createStockChangeSchema("receive", unit).extend({
    costIdr: optionalRupiahSchema.default(0),
  });
}

export function createStockNameFields(name) {
  return { name, sortName: name.toLowerCase() };
}

/** `isLow` is stored because a query cannot compare two fields. */
export function createStockLevelFields({ qty, lowAt }) {
  return { qty, lowAt, isLow: qty <= lowAt };
}

/** Another unit would relabel the quantity and every log entry. */
export function isUnitLocked({ lastLogId, qty }) {
  return lastLogId !== null || qty > 0;
}

export function assertUnitAllowed(item, unit) {
  if (unit === item.unit || !isUnitLocked(item)) return;
  throw new DomainError("stock/unit-locked", `item ${item.id} has a log in unit "${item.unit}"`, {
    unit: item.unit,
  });
}

/** A count replaces the quantity, so it would erase a change made since it showed `expectedQty`. */
export function assertExpectedQuantity({ qty, unit }, expectedQty) {
  if (qty === expectedQty) return;
  throw new DomainError("stock/changed", `qty ${qty} differs from expectedQty ${expectedQty}`, {
    qty,
    quantity: formatStockQuantity(qty, unit),
  });
}

/** Returns `{ changes, logFields }`. `kind` is "opening", or one of createStockChangeSchema. */
export function createStockChange(item, { kind, qty, note }) {
  const currentThousandths = toThousandths(item.qty);
  const nextThousandths = {
    opening: toThousandths(qty),
    receive: currentThousandths + toThousandths(qty),
    use: currentThousandths - toThousandths(qty),
    correct: toThousandths(qty),
  }[kind];

  if (nextThousandths < 0) {
    throw new DomainError("stock/insufficient", `qty ${qty} exceeds the stock of ${item.qty}`, {
      quantity: formatStockQuantity(item.qty, item.unit),
    });
  }
  if (nextThousandths > toThousandths(MAX_STOCK_QUANTITY)) {
    throw new DomainError(
      "stock/too-large",
      `qty ${item.qty} + ${qty} exceeds ${MAX_STOCK_QUANTITY}`,
    );
  }
  const changes = createStockLevelFields({ qty: nextThousandths / 1000, lowAt: item.lowAt });
  const deltaQty = (nextThousandths - currentThousandths) / 1000;
  return { changes, logFields: { kind, qty: changes.qty, deltaQty, note } };
}

/** Returns the details of the expense for receiving `qty` of `item`. */
export function createStockExpense({ branchId, name, unit }, { qty, note, costIdr }) {
  const description = [`${name} ${formatStockQuantity(qty, unit)}`, note]
    .filter(Boolean)
    .join(" · ");
  return {
    branchId,
    category: "supplies",
    amountIdr: costIdr,
    note: description.length > MAX_NOTE_LENGTH ? note : description,
  };
}
