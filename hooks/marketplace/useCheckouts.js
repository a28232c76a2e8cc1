import {
  getCheckoutReference,
  queryCheckoutPurchases,
  queryCheckouts,
  queryLatestCheckout,
  queryUnshippedSales,
  refreshCheckout,
} from "../../data/marketplace/checkouts.js";
import { getStockedPurchaseReference } from "../../data/marketplace/stockedPurchases.js";
import { PAYMENT_RETURN_URL } from "../../domain/marketplace/gateway.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";
import { useErrorToast } from "../useErrorMessage.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useSession } from "../useSession.js";

export function useCheckouts(party, filter) {
  return usePaginatedQuery("checkouts", queryCheckouts, { party, filter });
}

/** `data` is the newest checkout that matches, or null. */
export function useLatestCheckout(party, filter) {
  const result = useLiveQuery("latestCheckout", queryLatestCheckout, { party, filter });
  return { ...result, data: result.data && (result.data[0] ?? null) };
}

/** Subscribes only for the owner of a business that sells. */
export function useUnshippedSales() {
  const { staff, business } = useSession();
  const isSeller = staff.role === "owner" && business.gateway;
  return useLiveQuery("unshippedSales", queryUnshippedSales, isSeller ? {} : null);
}

export function useCheckout(checkoutId) {
  return useLiveDocument("checkout", getCheckoutReference, checkoutId);
}

export function useCheckoutPurchases(party, checkoutId) {
  return useLiveQuery("checkoutPurchases", queryCheckoutPurchases, { party, checkoutId });
}

/** `data` is null until the purchase has entered the stock. */
export function useStockedPurchase(purchaseId) {
  return useLiveDocument("stockedPurchase", getStockedPurchaseReference, purchaseId);
}

/** Returns `openPaymentPage(checkoutId, paymentUrl)`, which asks for the status once it closes. */
export function useOpenPaymentPage() {
  const client = useClient();
  const { browser } = useDevice();
  const showErrorToast = useErrorToast();

  return (checkoutId, paymentUrl) =>
    browser
      .openPage(paymentUrl, PAYMENT_RETURN_URL)
      .then(() => refreshCheckout(client, checkoutId))
      .catch(showErrorToast);
}
