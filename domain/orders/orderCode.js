const ORDER_LINK_PATTERN = /^lipat:\/\/orders\/([\w-]{1,128})$/;

export function formatOrderCode(codePrefix, sequenceNumber) {
  return `${codePrefix}-${String(sequenceNumber).padStart(4, "0")}`;
}

/** Returns the content of an order's QR code. */
export function formatOrderLink(orderId) {
  return `lipat://orders/${orderId}`;
}

/** Returns the order id in a scanned `text`, or null for any other QR code. */
export function parseOrderLink(text) {
  return ORDER_LINK_PATTERN.exec(text.trim())?.[1] ?? null;
}
