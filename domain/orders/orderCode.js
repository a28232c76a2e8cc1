import { parseReceiptUrl } from "../web/links.js";

const ORDER_LINK_PATTERN = /^lipat:\/\/orders\/([\w-]{1,128})$/;

export function formatOrderCode(codePrefix, sequenceNumber) {
  return `${codePrefix}-${String(sequenceNumber).padStart(4, "0")}`;
}

/** Returns the content of a bag label's QR code. */
export function formatOrderLink(orderId) {
  return `lipat://orders/${orderId}`;
}

/** Returns the order id in the scanned `text` of a bag label or receipt, or null for any other QR code. */
export function parseOrderLink(text) {
  const link = text.trim();
  return ORDER_LINK_PATTERN.exec(link)?.[1] ?? parseReceiptUrl(link)?.orderId ?? null;
}
