import { getChange } from "../payments/payment.js";
import { createAmountRow } from "./blocks.js";

export const PAYMENT_METHOD_LABELS = {
  cash: "Tunai",
  qris: "QRIS",
  transfer: "Transfer",
  ewallet: "E-wallet",
  deposit: "Deposit",
};

const KIND_PREFIXES = { payment: "", void: "Batal bayar ", refund: "Dikembalikan " };

export function formatPaymentLabel({ kind, method }) {
  return KIND_PREFIXES[kind] + PAYMENT_METHOD_LABELS[method];
}

export function createPaymentRows(payment) {
  return [
    createAmountRow(formatPaymentLabel(payment), payment.tenderedIdr ?? payment.amountIdr),
    getChange(payment) > 0 && createAmountRow("Kembalian", getChange(payment)),
  ];
}
