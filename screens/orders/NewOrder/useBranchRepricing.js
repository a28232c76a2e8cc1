import { useEffect } from "react";
import { createLineDraft } from "../../../domain/orders/lineDraft.js";
import { applyBranchPrice } from "../../../domain/services/branchPrices.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";

/** Gives `form`'s lines the prices of `branchId` whenever the order moves to another branch. */
export function useBranchRepricing(form, services, branchId) {
  const applyPrices = useStableCallback(() => {
    form.getValues("lines").forEach(({ terms }, index) => {
      const service = services.find(({ id }) => id === terms.serviceId);
      if (!service) return;
      form.setValue(
        `lines.${index}.terms`,
        createLineDraft(applyBranchPrice(service, branchId)).terms,
      );
    });
  });

  useEffect(() => applyPrices(), [branchId, applyPrices]);
}
