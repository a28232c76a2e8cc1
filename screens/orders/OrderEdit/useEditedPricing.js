import { useWatch } from "react-hook-form";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { optionalRupiahSchema, parseInput } from "../../../domain/fieldSchemas.js";
import { listValidLines } from "../../../domain/orders/lineDraft.js";
import { assertEditedPricingAllowed, changesPricing } from "../../../domain/orders/orderEdit.js";
import { calculateCorrectedPricing } from "../../../domain/orders/orderPricing.js";
import { useSession } from "../../../hooks/useSession.js";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";

/**
 * Returns `{ pricing, isRepriced, error }` for the form's values. `pricing` is undefined while a line
 * is incomplete, and `error` is what the server would answer.
 */
export function useEditedPricing(control, order, customer) {
  const { business, staff } = useSession();
  const [lineDrafts, deductions, feeText] = useWatch({
    control,
    name: ["lines", "deductions", "deliveryFeeIdr"],
  });
  const lines = usePackageUse().applyPackages(listValidLines(lineDrafts));
  if (lines.length === 0 || lines.length < lineDrafts.length) return { isRepriced: true };

  const { value: pricing, error: pricingError } = captureDomainError(() =>
    calculateCorrectedPricing(
      { ...order, deductions, deliveryFeeIdr: parseInput(optionalRupiahSchema, feeText) },
      lines,
    ),
  );
  if (pricingError) return { isRepriced: true, error: pricingError };
  if (!changesPricing(order, pricing)) return { pricing, isRepriced: false };

  const { error } = captureDomainError(() =>
    assertEditedPricingAllowed({ business, staff, order, customer }, pricing),
  );
  return { pricing, isRepriced: true, error };
}
