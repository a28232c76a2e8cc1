import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../components/MenuButton.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useHasRole } from "../../hooks/useSession.js";
import MergeCustomersSheet from "../corrections/MergeCustomersSheet.js";
import { usePrepaidSale } from "../prepaid/sale/usePrepaidSale.js";
import CustomerFormSheet from "./CustomerFormSheet.js";
import DeleteCustomerSheet from "./DeleteCustomerSheet.js";

export default function CustomerMenu({ customer }) {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const showErrorToast = useErrorToast();
  const isOwner = useHasRole(OWNER_ROLES);
  const [sheetName, setSheetName] = useState(null);
  const sale = usePrepaidSale(customer);
  const actions = [
    { label: t("customers.edit"), icon: "create-outline", onPress: () => setSheetName("edit") },
    customer.phone && {
      label: t("customers.call"),
      icon: "call-outline",
      tone: "aqua",
      onPress: () => linking.openUrl(`tel:${customer.phone}`).catch(showErrorToast),
    },
    ...sale.menuActions,
    isOwner && {
      label: t("corrections.merge.action"),
      description: t("corrections.merge.hint"),
      icon: "git-merge-outline",
      tone: "violet",
      onPress: () => setSheetName("merge"),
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
        <MenuButton label={t("customers.menu")} title={customer.name} actions={actions} />
      )}
      {sheetName === "edit" && (
        <CustomerFormSheet customer={customer} onSaved={closeSheet} onClose={closeSheet} />
      )}
      {sale.sheet}
      {sheetName === "merge" && <MergeCustomersSheet customer={customer} onClose={closeSheet} />}
      {sheetName === "delete" && <DeleteCustomerSheet customer={customer} onClose={closeSheet} />}
    </>
  );
}
