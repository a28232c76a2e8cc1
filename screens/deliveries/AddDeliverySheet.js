import { useTranslation } from "react-i18next";
import { createOrderDeliveries } from "../../data/deliveries/deliveries.js";
import { getCoordinates } from "../../domain/coordinates.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useMutation } from "../../hooks/useMutation.js";
import DeliveryRequestSheet from "./DeliveryRequestSheet.js";

/** Adds deliveries to a saved order, starting from `previousDelivery`'s or the customer's address. */
export default function AddDeliverySheet({ order, kinds, previousDelivery, onClose }) {
  const { t } = useTranslation();
  const customer = useCustomer(order.customerId);
  const mutation = useMutation(createOrderDeliveries, {
    successMessage: t("deliveries.saved"),
    onSuccess: onClose,
  });
  if (customer.isLoading) return null;

  return (
    <DeliveryRequestSheet
      value={null}
      defaultAddress={previousDelivery?.address ?? customer.data?.address}
      defaultCoordinates={previousDelivery && getCoordinates(previousDelivery)}
      kinds={kinds}
      mutation={mutation}
      onChange={(request) => mutation.run({ orderId: order.id, request })}
      onClose={onClose}
    />
  );
}
