import { useRef, useState } from "react";

/** Returns `[orders, updateOrders]`. `updateOrders(update)` applies `update` at once, and can throw. */
export function useTransferBatch() {
  const [orders, setOrders] = useState([]);
  // Two lookups can resolve before either order renders.
  const ordersRef = useRef(orders);

  function updateOrders(update) {
    ordersRef.current = update(ordersRef.current);
    setOrders(ordersRef.current);
  }

  return [orders, updateOrders];
}
