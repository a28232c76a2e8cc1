import { useWatch } from "react-hook-form";
import { captureDomainError } from "../../../domain/captureDomainError.js";
import { assertDiscountAllowed } from "../../../domain/orders/discount.js";
import { listValidLines } from "../../../domain/orders/lineDraft.js";
import { calculateOrderPricing } from "../../../domain/orders/orderPricing.js";
import { useSession } from "../../../hooks/useSession.js";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";

/** Prices the lines of `form` that have a valid quantity. `isComplete` means that all of them do. */
export function useOrderPricing(form, options) {
  const { business, staff } = useSession();
  const lineDrafts = useWatch({ control: form.control, name: "lines" });
  const lines = usePackageUse().applyPackages(listValidLines(lineDrafts));
  const { value: pricing, error } = captureDomainError(() => {
    const newPricing = calculateOrderPricing({ ...options, lines, rounding: business.rounding });
    assertDiscountAllowed({ business, staff }, newPricing);
    return newPricing;
  });
  return {
    lines,
    isComplete: lines.length > 0 && lines.length === lineDrafts.length,
    pricing,
    error,
  };
}
