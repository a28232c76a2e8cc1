import { DomainError } from "../../../domain/DomainError.js";
import { readCredential } from "../shared/credentials.js";
import { createMidtransClient } from "./midtrans/api.js";
import { getAcceptedMode } from "./midtrans/parameters.js";

const GATEWAYS = { midtrans: { createClient: createMidtransClient, getAcceptedMode } };
const UNUSABLE_KEY_CODES = ["gateway/key-rejected", "gateway/wrong-mode"];

export function createGatewayClient(gateway, credential) {
  return GATEWAYS[gateway].createClient(credential);
}

/** An account that was connected before the deployment changed its mode can take no payment. */
export function canAcceptPayments(seller, gateway) {
  return seller?.gateway === gateway && seller.gatewayMode === GATEWAYS[gateway].getAcceptedMode();
}

/** Returns a client for the seller's account at `gateway`. */
export async function loadGatewayClient({ sellerBusinessId, gateway }) {
  const credential = await readCredential(sellerBusinessId, gateway);
  if (!credential) {
    throw new DomainError(
      "gateway/key-rejected",
      `sellerBusinessId ${sellerBusinessId} has no credential for gateway "${gateway}"`,
    );
  }
  return createGatewayClient(gateway, credential);
}

/** Returns whether `error` will recur until the seller connects another key. */
export function isUnusableKeyError(error) {
  return UNUSABLE_KEY_CODES.includes(error.code);
}
