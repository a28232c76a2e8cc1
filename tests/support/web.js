import { formatReceiptUrl } from "../../domain/web/links.js";

export async function readReceiptUrl(business, orderId) {
  return formatReceiptUrl(
    business.owner.webBaseUrl,
    business.id,
    await business.read(`orders/${orderId}`),
  );
}

/** Returns the text of the page `source` on one line, with its entities still encoded. */
export function extractPageText(source) {
  return source.replace(/<head>.*<\/head>|<[^>]+>/gs, " ").replace(/\s+/g, " ");
}

/** Returns `{ status, headers, source, text }`. */
export async function fetchPage(url) {
  const response = await fetch(url);
  const source = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    source,
    text: extractPageText(source),
  };
}
