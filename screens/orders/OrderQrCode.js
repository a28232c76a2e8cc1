import { useTranslation } from "react-i18next";
import QrCode from "../../components/QrCode.js";
import { formatOrderLink } from "../../domain/orders/orderCode.js";

export default function OrderQrCode({ orderId, code, size }) {
  const { t } = useTranslation();
  return (
    <QrCode value={formatOrderLink(orderId)} size={size} label={t("orders.qrCode", { code })} />
  );
}
