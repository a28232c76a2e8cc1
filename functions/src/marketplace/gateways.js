import { DomainError } from "../../../domain/DomainError.js";
import { readCredential } from "../shared/credentials.js";
import { getBusinessReference } from "../shared/firebase.js";
import { createMidtransClient } from "./midtrans/api.js";
import { getAcceptedMode } from "./midtrans/parameters.js";

const GATEWAYS = { midtrans: { createClient: createMidtransClient, getAcceptedMode } };
const UNUSABLE_KEY_CODES = ["gateway/key-rejected", "gateway/wrong-mode"];

export function createGatewayClient(gateway, credential) {
  return GATEWAYS[gateway].createClient(credential);
}

/** An account that was connected before the deployment changed its mode can take no payment. */
export function assertCanAcceptPayments(seller, gateway) {
  const isConnected = seller?.gateway === gateway && !seller.isGatewayKeyRejected;
  if (isConnected && seller.gatewayMode === GATEWAYS[gateway].getAcceptedMode()) return;
  throw new DomainError(
    "checkout/seller-unavailable",
    `seller ${seller?.id} has no usable account at gateway "${gateway}"`,
  );
}

async function markKeyRejected({ sellerBusinessId, gateway }, { serverKey }) {
  // The seller can connect another key during the rejected request.
  if ((await readCredential(sellerBusinessId, gateway))?.serverKey !== serverKey) return;
  await getBusinessReference(sellerBusinessId).update({ isGatewayKeyRejected: true });
}

/** Returns `run(gatewayClient)` for the account of `checkout`'s seller, and records a rejected key. */
export async function runWithGateway(checkout, run) {
  const { sellerBusinessId, gateway } = checkout;
  const credential = await readCredential(sellerBusinessId, gateway);
  if (!credential) {
    throw new DomainError(
      "gateway/key-rejected",
      `sellerBusinessId ${sellerBusinessId} has no credential for gateway "${gateway}"`,
    );
  }
  try {
    return await run(createGatewayClient(gateway, credential));
  } catch (error) {
    if (isUnusableKeyError(error)) await markKeyRejected(checkout, credential);
    throw error;
  }
}

export function fetchGatewayReport(checkout) {
  return runWithGateway(checkout, (gatewayClient) => gatewayClient.fetchReport(checkout));
}

/** Returns whether `error` will recur until the seller connects another key. */
export function isUnusableKeyError(error) {
  return UNUSABLE_KEY_CODES.includes(error.code);
}
