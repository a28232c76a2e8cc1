import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../../components/MenuButton.js";
import { getBalances, getPaidDeposit } from "../../../domain/prepaid/balances.js";
import AdjustDepositSheet from "./AdjustDepositSheet.js";
import PayoutSheet from "./PayoutSheet.js";

export default function DepositMenu({ customer }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const sheetProps = { customer, onClose: () => setSheetName(null) };
  const actions = [
    getPaidDeposit(getBalances(customer)) > 0 && {
      label: t("prepaid.payout.action"),
      description: t("prepaid.payout.hint"),
      icon: "cash-outline",
      onPress: () => setSheetName("payout"),
    },
    {
      label: t("prepaid.adjustDeposit.action"),
      description: t("prepaid.adjustDeposit.hint"),
      icon: "create-outline",
      onPress: () => setSheetName("adjust"),
    },
  ];

  return (
    <>
      <MenuButton label={t("prepaid.manageDeposit")} title={customer.name} actions={actions} />
      {sheetName === "payout" && <PayoutSheet {...sheetProps} />}
      {sheetName === "adjust" && <AdjustDepositSheet {...sheetProps} />}
    </>
  );
}
