import { useOrderMutation } from "../orders/useOrderMutations.js";

/** A useOrderMutation for the order of `delivery`. */
export function useDeliveryMutation(command, { orderId, orderCode, customerName }, options) {
  return useOrderMutation(command, { id: orderId, code: orderCode, customerName }, options);
}
