import { useState } from "react";
import { useTranslation } from "react-i18next";
import PrepaidSale from "./PrepaidSale.js";

/** Returns the actions that start a top-up or a package sale, and the `sheet` to render. */
export function usePrepaidSale(customer) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(null);
  const openTopUp = () => setKind("topUp");
  const openPackages = () => setKind("package");

  return {
    openTopUp,
    openPackages,
    menuActions: [
      {
        label: t("prepaid.topUp.action"),
        icon: "wallet-outline",
        tone: "success",
        onPress: openTopUp,
      },
      {
        label: t("prepaid.sell.action"),
        icon: "ticket-outline",
        tone: "success",
        onPress: openPackages,
      },
    ],
    sheet: kind && <PrepaidSale kind={kind} customer={customer} onClose={() => setKind(null)} />,
  };
}
