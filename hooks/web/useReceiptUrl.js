import { formatReceiptUrl } from "../../domain/web/links.js";
import { useClient } from "../useClient.js";

/** Returns the address of the web receipt of `order`, or null while there is no order. */
export function useReceiptUrl(order) {
  const { webBaseUrl, businessId } = useClient();
  return order ? formatReceiptUrl(webBaseUrl, businessId, order) : null;
}
