import { applyReport } from "./checkouts.js";
import { runWithGateway } from "./gateways.js";

// In these states the gateway has no open transaction whose status a request could change.
const IDLE_STATES = ["none", "denied"];

/** Returns the report to apply, after asking the gateway to stop the payment. */
async function stopPayment(gatewayClient, checkout, closedState) {
  let isPageClosed = true;
  if (closedState === "cancelled") isPageClosed = await gatewayClient.cancelPayment(checkout);
  else await gatewayClient.expirePayment(checkout);
  const report = await gatewayClient.fetchReport(checkout);
  return isPageClosed && IDLE_STATES.includes(report.state) ? { state: closedState } : report;
}

/**
 * Stops a pending checkout's payment, and returns its status. `closedState` is "cancelled" or
 * "expired". A payment that settled first is recorded instead.
 */
export async function closeCheckout(checkout, closedState) {
  // The buyer never received a page to pay on.
  if (!checkout.paymentPage) return applyReport(checkout.id, { state: closedState });

  const report = await runWithGateway(checkout, (gatewayClient) =>
    stopPayment(gatewayClient, checkout, closedState),
  );
  return applyReport(checkout.id, report);
}
