import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../../components/MenuButton.js";
import { SALE_KINDS } from "../../../domain/prepaid/entry.js";
import { useShareReceipt } from "../../../hooks/receipts/useReceiptOutput.js";
import VoidSaleSheet from "./VoidSaleSheet.js";

export default function ReceiptMenu({ entry, voidEntry, receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareReceipt = useShareReceipt();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const actions = [
    {
      label: t("receipts.sharePdf"),
      icon: "share-outline",
      onPress: () => shareReceipt.run(receipt),
    },
    {
      label: t("prepaid.history.open"),
      icon: "time-outline",
      onPress: () => navigation.navigate("PrepaidHistory", { customerId: entry.customerId }),
    },
    SALE_KINDS.includes(entry.kind) &&
      !voidEntry && {
        label: t("prepaid.void.action"),
        icon: "close-circle-outline",
        tone: "danger",
        onPress: () => setSheetName("void"),
      },
  ];

  return (
    <>
      <MenuButton
        label={t("prepaid.receipt.menu")}
        title={entry.code ?? entry.customerName}
        actions={actions}
      />
      {sheetName === "void" && <VoidSaleSheet entry={entry} onClose={closeSheet} />}
    </>
  );
}
