import { useState } from "react";
import { useTranslation } from "react-i18next";
import SegmentedControl from "../../components/SegmentedControl.js";
import { useOrderReceipt } from "../../hooks/receipts/useOrderReceipt.js";
import PrintPreviewScreen from "./PrintPreviewScreen.js";

export default function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState("receipt");
  const result = useOrderReceipt(route.params.orderId);
  const kindOptions = [
    { value: "receipt", label: t("receipts.kinds.receipt") },
    { value: "bagLabel", label: t("receipts.kinds.bagLabel") },
  ];

  return (
    <PrintPreviewScreen
      title={t("receipts.title")}
      toolbar={<SegmentedControl options={kindOptions} value={kind} onChange={setKind} />}
      result={{ ...result, data: result.data?.[kind] }}
      printLabel={t(`receipts.print.${kind}`)}
    />
  );
}
