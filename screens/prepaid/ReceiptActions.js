import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { usePrintReceipt } from "../../hooks/receipts/useReceiptOutput.js";
import { useSharing } from "../../hooks/useSharing.js";

/** `result` is that of `usePrepaidReceipt`. A voided receipt can be printed, but not sent. */
export default function ReceiptActions({ result: { data }, printVariant }) {
  const { t } = useTranslation();
  const { openWhatsApp } = useSharing();
  const printReceipt = usePrintReceipt();

  return (
    <Row>
      <Button
        fill
        variant="outline"
        icon="logo-whatsapp"
        label={t("prepaid.receipt.send")}
        disabled={!data || Boolean(data.voidEntry)}
        onPress={() => openWhatsApp({ phone: data.customer.phone, text: data.message })}
      />
      <Button
        fill
        variant={printVariant}
        icon="print-outline"
        label={t("prepaid.receipt.print")}
        disabled={!data}
        isLoading={printReceipt.isPending}
        onPress={() => printReceipt.run(data.receipt)}
      />
    </Row>
  );
}
