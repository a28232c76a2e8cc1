import { useState } from "react";
import { useCreateOrderDeliveries } from "../../../hooks/useDeliveries.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useAddOrderPhotos, useCreateOrder } from "../../../hooks/useOrderMutations.js";

/** Saves the order first, so that a failure of its photos or deliveries never loses it. */
export function useOrderSubmission() {
  const orderId = useDocumentId();
  const [savedOrder, setSavedOrder] = useState(null);
  const addPhotos = useAddOrderPhotos();
  const createDeliveries = useCreateOrderDeliveries();
  const createOrder = useCreateOrder({
    onSuccess(result, { photos, deliveryRequest }) {
      setSavedOrder({ ...result, photos, deliveryRequest });
      if (photos.length > 0) addPhotos.run({ orderId, photos });
      if (deliveryRequest) createDeliveries.run({ orderId, request: deliveryRequest });
    },
  });

  return { orderId, savedOrder, createOrder, addPhotos, createDeliveries };
}
