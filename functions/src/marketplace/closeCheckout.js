import { applyReport } from "./checkouts.js";
import { loadGatewayClient } from "./gateways.js";

// In these states the gateway has no open transaction whose status a request could change.
const IDLE_STATES = ["none", "denied"];

/**
 * Stops a pending checkout's payment, and returns its status. `closedState` is "cancelled" or
 * "expired". A payment that settled first is recorded instead.
 */
export async function closeCheckout(checkout, closedState) {
  // The buyer never received a page to pay on.
  if (!checkout.paymentPage) return applyReport(checkout.id, { state: closedState });

  const gatewayClient = await loadGatewayClient(checkout);
  if (closedState === "cancelled") await gatewayClient.cancelPayment(checkout);
  else await gatewayClient.expirePayment(checkout);
  const report = await gatewayClient.fetchReport(checkout);
  return applyReport(
    checkout.id,
    IDLE_STATES.includes(report.state) ? { state: closedState } : report,
  );
}
