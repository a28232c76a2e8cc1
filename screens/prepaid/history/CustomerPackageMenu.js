import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../../components/MenuButton.js";
import { isExpired } from "../../../domain/prepaid/customerPackage.js";
import { useNow } from "../../../hooks/useNow.js";
import AdjustPackageSheet from "./AdjustPackageSheet.js";
import ExtendPackageSheet from "./ExtendPackageSheet.js";

export default function CustomerPackageMenu({ customer, customerPackage }) {
  const { t } = useTranslation();
  const now = useNow();
  const [sheetName, setSheetName] = useState(null);
  const sheetProps = { customer, customerPackage, onClose: () => setSheetName(null) };
  const actions = [
    customerPackage.validThrough && {
      label: t("prepaid.extend.action"),
      icon: "calendar-outline",
      onPress: () => setSheetName("extend"),
    },
    !isExpired(customerPackage, now) && {
      label: t("prepaid.adjustPackage.action"),
      icon: "create-outline",
      onPress: () => setSheetName("adjust"),
    },
  ];

  return (
    <>
      <MenuButton
        label={t("prepaid.manage", { name: customerPackage.name })}
        title={customerPackage.name}
        actions={actions}
      />
      {sheetName === "extend" && <ExtendPackageSheet {...sheetProps} />}
      {sheetName === "adjust" && <AdjustPackageSheet {...sheetProps} />}
    </>
  );
}
