import { useState } from "react";
import { toLineDraft } from "../../../domain/orders/lineDraft.js";

/**
 * Returns the `expectedRevision` for an edit of the live `order` in `form`, and `handleSaveError`.
 * The form shows a new payment at once, but another device's lines only after a refused save.
 */
export function useExpectedRevision(order, form) {
  const [baseOrder, setBaseOrder] = useState(order);
  const hasBaseLines = ({ lastCorrectionId }) => lastCorrectionId === baseOrder.lastCorrectionId;

  function handleSaveError({ code }) {
    if (code !== "order/revision-changed" || hasBaseLines(order)) return;
    form.setValue("lines", order.lines.map(toLineDraft));
    setBaseOrder(order);
  }

  return { expectedRevision: (hasBaseLines(order) ? order : baseOrder).revision, handleSaveError };
}
