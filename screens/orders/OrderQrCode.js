import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QrCode from "../../components/QrCode.js";
import { useOrder } from "../../hooks/orders/useOrders.js";
import { useReceiptUrl } from "../../hooks/web/useReceiptUrl.js";

/** Opens the web receipt for a customer, and the order for staff. Keeps its space while loading. */
export default function OrderQrCode({ orderId, code, size }) {
  const { t } = useTranslation();
  const receiptUrl = useReceiptUrl(useOrder(orderId).data);
  if (!receiptUrl) return <View style={{ width: size, height: size }} />;
  return <QrCode value={receiptUrl} size={size} label={t("orders.qrCode", { code })} />;
}
