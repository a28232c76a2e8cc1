import { useState } from "react";
import { useTranslation } from "react-i18next";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useSharing } from "../../hooks/useSharing.js";
import CustomerFormSheet from "./CustomerFormSheet.js";
import DeleteCustomerSheet from "./DeleteCustomerSheet.js";

export default function CustomerActions({ customer }) {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const { openWhatsApp } = useSharing();
  const showErrorToast = useErrorToast();
  const [sheetName, setSheetName] = useState(null);
  const { phone } = customer;
  const shortcuts = [
    phone && {
      label: t("customers.whatsApp"),
      icon: "logo-whatsapp",
      tone: "success",
      onPress: () => openWhatsApp({ phone }),
    },
    phone && {
      label: t("customers.call"),
      icon: "call-outline",
      tone: "aqua",
      onPress: () => linking.openUrl(`tel:${phone}`).catch(showErrorToast),
    },
    {
      label: t("common.edit"),
      icon: "create-outline",
      tone: "primary",
      onPress: () => setSheetName("edit"),
    },
    {
      label: t("common.delete"),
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
      <ShortcutGrid shortcuts={shortcuts} />
      {sheetName === "edit" && (
        <CustomerFormSheet customer={customer} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {sheetName === "delete" && <DeleteCustomerSheet customer={customer} onClose={closeSheet} />}
    </>
  );
}
