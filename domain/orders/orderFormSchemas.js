import { z } from "zod";
import { captureDomainError } from "../captureDomainError.js";
import { DomainError } from "../DomainError.js";
import { createParserSchema, optionalRupiahSchema } from "../fieldSchemas.js";
import { parseRupiah } from "../money.js";
import { normalizeText } from "../text.js";
import { lineDraftsSchema } from "./lineDraft.js";
import { orderDetailsSchema } from "./order.js";
import { optionalPercentSchema } from "./orderInputSchemas.js";

// A point is worth Rp1, so points are typed like an amount.
function parsePoints(input) {
  const numberText = normalizeText(input).replace(/ ?(poin|points?)$/i, "");
  const { value, error } = captureDomainError(() => parseRupiah(numberText));
  if (error) throw new DomainError("order/invalid-points", `input "${input}" is not a point count`);
  return value;
}

/** The piece count is typed beside a weight, so an order without a weight has none. */
export const newOrderFormSchema = z.preprocess(
  (values) =>
    values.lines.some(({ terms }) => terms.unit === "kg")
      ? values
      : { ...values, pieceCount: null },
  orderDetailsSchema
    .pick({ pieceCount: true, fragrance: true })
    .extend({ lines: lineDraftsSchema }),
);

export const orderNoteSchema = orderDetailsSchema.pick({ note: true });

export const orderDeductionsSchema = z.object({
  discountIdr: optionalRupiahSchema,
  discountPercent: optionalPercentSchema,
  pointsRedeemed: createParserSchema(parsePoints, 0),
  reward: z.any(),
});

export function createDueDateSchema(getNow) {
  return z.object({ dueAt: z.date().refine((dueAt) => dueAt > getNow(), "order/due-in-past") });
}
