import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { deleteCustomer } from "../../data/customers/commands.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function DeleteCustomerSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { id: customerId, name, balanceIdr } = customer;
  const mutation = useMutation(deleteCustomer, {
    successMessage: t("customers.deleted", { name }),
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });
  const { orderId, code } = mutation.error?.details ?? {};

  function openRoute(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  if (balanceIdr > 0) {
    return (
      <ConfirmSheet
        title={t("customers.cannotDelete")}
        message={t("errors.customer/has-balance", { balanceIdr })}
        confirmLabel={t("customers.viewBalance")}
        onConfirm={() => openRoute("CustomerBalance", { customerId })}
        onClose={onClose}
      />
    );
  }

  if (orderId) {
    return (
      <ConfirmSheet
        title={t("customers.cannotDelete")}
        message={getErrorMessage(mutation.error)}
        confirmLabel={t("corrections.deletion.openOrder", { code })}
        onConfirm={() => openRoute("OrderDetail", { orderId })}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t("customers.deleteTitle", { name })}
      message={t("customers.deleteMessage")}
      confirmLabel={t("customers.delete")}
      mutation={mutation}
      onConfirm={() => mutation.run({ customerId })}
      onClose={onClose}
    />
  );
}
