import { useEffect } from "react";
import { toLineDraft } from "../../../domain/orders/lineDraft.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";

/**
 * When `saveError` reports a changed total, shows the server's prices in `form`'s lines, and calls
 * `onRepriced(saveError.details)`.
 */
export function useRepricing(form, saveError, onRepriced) {
  const applyPrices = useStableCallback((details) => {
    form.setValue("lines", details.lines.map(toLineDraft), { shouldDirty: true });
    onRepriced?.(details);
  });

  useEffect(() => {
    if (saveError?.code === "order/total-changed") applyPrices(saveError.details);
  }, [saveError, applyPrices]);
}
