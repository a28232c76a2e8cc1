export const PAYMENT_METHOD_LABELS = {
  cash: "Tunai",
  qris: "QRIS",
  transfer: "Transfer",
  ewallet: "E-wallet",
};

const KIND_PREFIXES = { payment: "", void: "Batal bayar ", refund: "Dikembalikan " };

export function formatPaymentLabel({ kind, method }) {
  return KIND_PREFIXES[kind] + PAYMENT_METHOD_LABELS[method];
}
