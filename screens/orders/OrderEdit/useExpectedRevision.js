import { useEffect, useState } from "react";
import { isEditedSince, rebaseEditFormValues } from "../../../domain/orders/orderEditForm.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";

/**
 * Returns `{ expectedRevision, isRebased }` for an edit of the live `order` in `form`. The form shows
 * a new payment at once, but another device's edit only after `saveError` has reported it.
 */
export function useExpectedRevision(order, form, saveError) {
  const [base, setBase] = useState({ order, isRebased: false });
  const isStale = isEditedSince(base.order, order);
  const isReported =
    saveError?.code === "order/revision-changed" &&
    base.order.revision < saveError.details.revision;

  const rebaseForm = useStableCallback(() => {
    form.reset(rebaseEditFormValues(form.getValues(), base.order, order), {
      keepDefaultValues: true,
    });
    setBase({ order, isRebased: true });
  });
  useEffect(() => {
    if (isStale && isReported) rebaseForm();
  }, [isStale, isReported, rebaseForm]);

  return { expectedRevision: (isStale ? base.order : order).revision, isRebased: base.isRebased };
}
