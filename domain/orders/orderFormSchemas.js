import { z } from "zod";
import { captureDomainError } from "../captureDomainError.js";
import { DomainError } from "../DomainError.js";
import {
  createParserSchema,
  optionalRupiahSchema,
  photoSchema,
  reasonSchema,
} from "../fieldSchemas.js";
import { parseRupiah } from "../money.js";
import { normalizeText } from "../text.js";
import { lineDraftsSchema } from "./lineDraft.js";
import { orderDetailsSchema } from "./order.js";

// A point is worth Rp1, so points are typed like an amount.
function parsePoints(input) {
  const numberText = normalizeText(input).replace(/ ?(poin|points?)$/i, "");
  const { value, error } = captureDomainError(() => parseRupiah(numberText));
  if (error) throw new DomainError("order/invalid-points", `input "${input}" is not a point count`);
  return value;
}

export const orderLinesSchema = z.object({ lines: lineDraftsSchema });

export const orderCorrectionSchema = orderLinesSchema.extend({ reason: reasonSchema });

export const orderNotesSchema = orderDetailsSchema.extend({ photos: z.array(photoSchema) });

export const orderDeductionsSchema = z.object({
  discountIdr: optionalRupiahSchema,
  pointsRedeemed: createParserSchema(parsePoints, 0),
  reward: z.any(),
});

export const orderDueDateSchema = z.object({
  dueAt: z.date().refine((dueAt) => dueAt > new Date(), "order/due-in-past"),
});
