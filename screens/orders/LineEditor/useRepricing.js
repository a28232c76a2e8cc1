import { useEffect } from "react";
import { toLineDraft } from "../../../domain/orders/lineDraft.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";

const REPRICING_CODES = ["order/total-changed", "order/reward-changed"];

/**
 * When `saveError` reports changed prices, shows the server's prices in `form`'s lines, and calls
 * `onRepriced(saveError.details)`.
 */
export function useRepricing(form, saveError, onRepriced) {
  const applyPrices = useStableCallback((details) => {
    form.setValue("lines", details.lines.map(toLineDraft), { shouldDirty: true });
    onRepriced?.(details);
  });

  useEffect(() => {
    if (REPRICING_CODES.includes(saveError?.code)) applyPrices(saveError.details);
  }, [saveError, applyPrices]);
}
