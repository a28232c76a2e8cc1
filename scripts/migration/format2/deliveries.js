import {
  DELIVERY_KINDS,
  getDeliveryId,
  isDeliveryOpen,
} from "../../../domain/deliveries/delivery.js";

async function addOrderFields(order, { readRecord }) {
  const kinds = order.delivery ? DELIVERY_KINDS : [];
  const deliveries = await Promise.all(
    kinds.map((kind) => readRecord(`deliveries/${getDeliveryId(order.id, kind)}`)),
  );
  return {
    isUnweighed: false,
    requestedServiceIds: [],
    weighing: null,
    rewashOf: null,
    driverHeldIdr: 0,
    hasOpenDelivery: deliveries.filter(Boolean).some(isDeliveryOpen),
    ...order,
  };
}

export const transforms = {
  "businesses/*/orders": [addOrderFields],
};
