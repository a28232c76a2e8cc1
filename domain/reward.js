import { z } from "zod";
import { DomainError } from "./DomainError.js";
import { createParserSchema, nameSchema, optionalRupiahSchema } from "./fieldSchemas.js";
import { normalizeText } from "./text.js";

export const MAX_REWARD_COUNT = 50;

const MAX_COST_POINTS = 10_000_000;
// Plain digits or groups of three, then an optional unit.
const POINTS_PATTERN = /^(\d+|\d{1,3}(?:[., ]\d{3})+) ?(?:poin|points?)?$/i;

function parseCostPoints(input) {
  const costPoints = Number(POINTS_PATTERN.exec(normalizeText(input))?.[1].replace(/\D/g, ""));
  if (!(costPoints >= 1 && costPoints <= MAX_COST_POINTS)) {
    throw new DomainError(
      "reward/invalid-cost",
      `input "${input}" is not an integer from 1 to ${MAX_COST_POINTS}`,
    );
  }
  return costPoints;
}

/** A reward with a `discountIdr` of 0 is a gift. */
export const rewardSchema = z.object({
  name: nameSchema,
  costPoints: createParserSchema(parseCostPoints),
  discountIdr: optionalRupiahSchema,
});
