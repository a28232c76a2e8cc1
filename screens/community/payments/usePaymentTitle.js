import { useTranslation } from "react-i18next";
import { formatReceiptNumber } from "../../../domain/community/duesReceipt.js";

export function usePaymentTitle({ kind, receiptNumber }) {
  const { t } = useTranslation();
  if (kind === "opening") return t("community.payments.opening");
  if (kind === "refund") return t("community.refund.record");
  return t("community.receipt.numbered", { number: formatReceiptNumber(receiptNumber) });
}
