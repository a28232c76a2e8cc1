import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QrCode from "../../components/QrCode.js";
import { useReceiptUrl } from "../../hooks/web/useReceiptUrl.js";

/** Opens the web receipt for a customer, and the order for staff. Keeps its space while `order` loads. */
export default function OrderQrCode({ order, size }) {
  const { t } = useTranslation();
  const receiptUrl = useReceiptUrl(order);
  if (!order) return <View style={{ width: size, height: size }} />;
  return <QrCode value={receiptUrl} size={size} label={t("orders.qrCode", { code: order.code })} />;
}
