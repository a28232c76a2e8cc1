import { useState } from "react";
import { createOrderDeliveries } from "../../../data/deliveries/deliveries.js";
import { addOrderPhotos } from "../../../data/orders/orderWorkflows.js";
import { useCreateOrder } from "../../../hooks/orders/useOrderMutations.js";
import { useMutation } from "../../../hooks/useMutation.js";

/** Saves the order first, so that a failure of its photos or deliveries never loses it. */
export function useOrderSubmission() {
  const [savedOrder, setSavedOrder] = useState(null);
  const addPhotos = useMutation(addOrderPhotos);
  const createDeliveries = useMutation(createOrderDeliveries);
  const createOrder = useCreateOrder({
    onSuccess(result, { photos, deliveryRequest }) {
      const { orderId } = result;
      setSavedOrder({ ...result, photos, deliveryRequest });
      if (photos.length > 0) addPhotos.run({ orderId, photos });
      if (deliveryRequest) createDeliveries.run({ orderId, request: deliveryRequest });
    },
  });

  return { savedOrder, createOrder, addPhotos, createDeliveries };
}
