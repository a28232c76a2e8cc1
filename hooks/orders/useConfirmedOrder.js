import { useState } from "react";
import { isRevisionOutdated } from "../../domain/orders/orderCorrections.js";

/**
 * Returns the revision of `liveOrder` that a sheet asks the user to confirm: the one that it opened
 * with, and a later one only after `saveError` has reported the change.
 */
export function useConfirmedOrder(liveOrder, saveError) {
  const [order, setOrder] = useState(liveOrder);
  if (isRevisionOutdated(order, saveError) && order.revision < liveOrder.revision)
    setOrder(liveOrder);
  return order;
}
