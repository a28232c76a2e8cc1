// Addresses of the pages that the `web` function serves. `baseUrl` has no trailing slash.
const TOKEN_BYTE_COUNT = 16;
// Firestore reserves ids that start and end with two underscores.
const ID_PATTERN = "((?!__)[\\w-]{1,128})";
const RECEIPT_PATH_PATTERN = new RegExp(
  `/n/${ID_PATTERN}/${ID_PATTERN}/([0-9a-f]{${TOKEN_BYTE_COUNT * 2}})/?$`,
);

export const LEGAL_PAGE_PATHS = {
  privacy: { id: "/privasi", en: "/privacy" },
  accountDeletion: { id: "/hapus-akun", en: "/delete-account" },
};

/** Returns 128 random bits in hex, which chat apps never read as formatting. Needs Web Crypto. */
export function createReceiptToken() {
  const bytes = crypto.getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function formatReceiptUrl(baseUrl, businessId, { id, receiptToken }) {
  return `${baseUrl}/n/${businessId}/${id}/${receiptToken}`;
}

/**
 * Returns `{ businessId, orderId, token }` for a receipt's URL or path, and otherwise null. Ignores
 * the base, so that printed codes still scan after it changes.
 */
export function parseReceiptUrl(url) {
  const [, businessId, orderId, token] = RECEIPT_PATH_PATTERN.exec(url) ?? [];
  return token ? { businessId, orderId, token } : null;
}
