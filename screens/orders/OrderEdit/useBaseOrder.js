import { useEffect, useState } from "react";
import { isRevisionOutdated } from "../../../domain/orders/orderCorrections.js";
import { isEditedSince, rebaseEditFormValues } from "../../../domain/orders/orderEditForm.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";

/**
 * Returns `{ order, isRebased }`, with the revision of `liveOrder` that `form` edits. That takes in a
 * new payment at once, but another device's edit only after `saveError` has reported it.
 */
export function useBaseOrder(liveOrder, form, saveError) {
  const [base, setBase] = useState({ order: liveOrder, isRebased: false });
  const isStale = isEditedSince(base.order, liveOrder);
  const isReported = isRevisionOutdated(base.order, saveError);

  const rebaseForm = useStableCallback(() => {
    const values = rebaseEditFormValues(form.getValues(), base.order, liveOrder);
    form.reset(values, { keepDefaultValues: true });
    setBase({ order: liveOrder, isRebased: true });
  });
  useEffect(() => {
    if (isStale && isReported) rebaseForm();
  }, [isStale, isReported, rebaseForm]);

  return isStale ? base : { ...base, order: liveOrder };
}
