import {
  getCheckoutReference,
  queryCheckoutPurchases,
  queryCheckouts,
  queryLatestCheckout,
  refreshCheckout,
} from "../../data/marketplace/checkouts.js";
import { PAYMENT_RETURN_URL } from "../../domain/marketplace/gateway.js";
import { useClient } from "../useClient.js";
import { useDevice } from "../useDevice.js";
import { useErrorToast } from "../useErrorMessage.js";
import { useLiveDocument, useLiveQuery, usePaginatedQuery } from "../useLiveData.js";

export function useCheckouts(party, filter) {
  return usePaginatedQuery("checkouts", queryCheckouts, { party, filter });
}

/** `data` is the newest checkout that matches, or null. */
export function useLatestCheckout(party, filter) {
  const result = useLiveQuery("latestCheckout", queryLatestCheckout, { party, filter });
  return { ...result, data: result.data && (result.data[0] ?? null) };
}

export function useCheckout(checkoutId) {
  return useLiveDocument("checkout", getCheckoutReference, checkoutId);
}

export function useCheckoutPurchases(party, checkoutId) {
  return useLiveQuery("checkoutPurchases", queryCheckoutPurchases, { party, checkoutId });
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
