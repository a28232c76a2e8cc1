import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet.js";
import IconButton from "../../components/IconButton.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import CustomerFormSheet from "./CustomerFormSheet.js";
import DeleteCustomerSheet from "./DeleteCustomerSheet.js";

export default function CustomerMenu({ customer }) {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const showErrorToast = useErrorToast();
  const [sheetName, setSheetName] = useState(null);
  const actions = [
    { label: t("customers.edit"), icon: "create-outline", onPress: () => setSheetName("edit") },
    customer.phone && {
      label: t("customers.call"),
      icon: "call-outline",
      tone: "aqua",
      onPress: () => linking.openUrl(`tel:${customer.phone}`).catch(showErrorToast),
    },
    {
      label: t("customers.delete"),
      icon: "trash-outline",
      tone: "danger",
      onPress: () => setSheetName("delete"),
    },
  ];

  function closeSheet() {
    setSheetName(null);
  }

  return (
    <>
      {!customer.deleted && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t("customers.menu")}
          onPress={() => setSheetName("menu")}
        />
      )}
      {sheetName === "menu" && (
        <ActionSheet title={customer.name} actions={actions} onClose={closeSheet} />
      )}
      {sheetName === "edit" && (
        <CustomerFormSheet customer={customer} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {sheetName === "delete" && <DeleteCustomerSheet customer={customer} onClose={closeSheet} />}
    </>
  );
}
