import { DomainError } from "../DomainError.js";
import { assertRupiah } from "../money.js";

export const ROUNDING_STEPS_IDR = [100, 500, 1000];
export const ROUNDING_MODES = ["down", "nearest"];

/**
 * Returns the signed amount that brings `totalIdr` to a multiple of `rounding.stepIdr`, or 0 for a
 * null `rounding`. The mode "nearest" rounds half up.
 */
export function calculateRounding(totalIdr, rounding) {
  assertRupiah(totalIdr);
  if (!rounding) return 0;
  const { stepIdr, mode } = rounding;
  if (!ROUNDING_STEPS_IDR.includes(stepIdr) || !ROUNDING_MODES.includes(mode)) {
    throw new DomainError("input/invalid", `stepIdr ${stepIdr} or mode ${mode} is not supported`);
  }
  const offsetIdr = mode === "nearest" ? stepIdr / 2 : 0;
  return Math.floor((totalIdr + offsetIdr) / stepIdr) * stepIdr - totalIdr;
}
