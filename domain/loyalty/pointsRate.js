// An owner states the rate as the rupiah that earn one point, the inverse of `pointsPerIdr`.
import { z } from "zod";
import { positiveRupiahSchema } from "../fieldSchemas.js";
import { RATE_SCALE } from "./points.js";

const MAX_IDR_PER_POINT = 100_000;
const ROUNDING_STEPS_IDR = [10000, 5000, 1000, 500, 100, 50, 10, 5];

/** Rounds up to 6 decimals: at 0.000333, a payment of 3000 would earn 0 points instead of 1. */
export function toPointsPerIdr(idrPerPoint) {
  return Math.ceil(RATE_SCALE / idrPerPoint) / RATE_SCALE;
}

/** Several amounts share one positive `pointsPerIdr`; returns the one with the coarsest step. */
export function toIdrPerPoint(pointsPerIdr) {
  const minimumIdr = Math.ceil(RATE_SCALE / Math.round(pointsPerIdr * RATE_SCALE));
  const roundedIdr = ROUNDING_STEPS_IDR.map(
    (stepIdr) => Math.ceil(minimumIdr / stepIdr) * stepIdr,
  ).find((amountIdr) => toPointsPerIdr(amountIdr) === pointsPerIdr);
  return roundedIdr ?? minimumIdr;
}

export const pointsRateSchema = z
  .discriminatedUnion("isEnabled", [
    z.object({ isEnabled: z.literal(false) }),
    z.object({
      isEnabled: z.literal(true),
      idrPerPoint: positiveRupiahSchema.pipe(
        z.number().max(MAX_IDR_PER_POINT, "points/rate-too-low"),
      ),
    }),
  ])
  .transform(({ isEnabled, idrPerPoint }) => ({
    pointsPerIdr: isEnabled ? toPointsPerIdr(idrPerPoint) : 0,
  }));
