import { z } from "zod";
import { createCountSchema } from "../count.js";
import { nameSchema, optionalRupiahSchema } from "../fieldSchemas.js";

export const MAX_REWARD_COUNT = 50;

const MAX_COST_POINTS = 10_000_000;

/** A reward with a `discountIdr` of 0 is a gift. */
export const rewardSchema = z.object({
  name: nameSchema,
  costPoints: createCountSchema({ min: 1, max: MAX_COST_POINTS, errorCode: "reward/invalid-cost" }),
  discountIdr: optionalRupiahSchema,
});

/** Returns the fields of a reward that an order copies. */
export function toRewardTerms({ id, name, costPoints, discountIdr }) {
  return { id, name, costPoints, discountIdr };
}

export function hasSameTerms(reward, otherReward) {
  return (
    reward.costPoints === otherReward.costPoints && reward.discountIdr === otherReward.discountIdr
  );
}
