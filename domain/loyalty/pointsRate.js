// An owner states the rate as the rupiah that earn one point, the inverse of `pointsPerIdr`.
import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { positiveRupiahSchema } from "../fieldSchemas.js";
import { assertPositiveRupiah } from "../money.js";

const MAX_IDR_PER_POINT = 100_000;

export function toPointsPerIdr(idrPerPoint) {
  assertPositiveRupiah(idrPerPoint);
  return 1 / idrPerPoint;
}

export function toIdrPerPoint(pointsPerIdr) {
  if (!(pointsPerIdr > 0 && pointsPerIdr <= 1)) {
    throw new DomainError("input/invalid", `pointsPerIdr ${pointsPerIdr} is not in (0, 1]`);
  }
  return Math.round(1 / pointsPerIdr);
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
