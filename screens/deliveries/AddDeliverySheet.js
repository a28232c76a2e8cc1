import { useTranslation } from "react-i18next";
import { createOrderDeliveries } from "../../data/deliveries/commands.js";
import { getDefaultDestination } from "../../domain/deliveries/lastDestination.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";
import DeliveryRequestSheet from "./DeliveryRequestSheet.js";

/** Adds deliveries to a saved order, starting from the customer's remembered address. */
export default function AddDeliverySheet({ order, kinds, onClose }) {
  const { t } = useTranslation();
  const customer = useCustomer(order.customerId);
  const { timeZone } = useSession().getBranch(order.originBranchId);
  const mutation = useMutation(createOrderDeliveries, {
    successMessage: t("deliveries.saved"),
    onSuccess: onClose,
  });
  if (customer.isLoading) return null;

  return (
    <DeliveryRequestSheet
      value={null}
      defaultDestination={getDefaultDestination(customer.data ?? { address: "" })}
      timeZone={timeZone}
      kinds={kinds}
      mutation={mutation}
      onChange={(request) => mutation.run({ orderId: order.id, request })}
      onClose={onClose}
    />
  );
}
