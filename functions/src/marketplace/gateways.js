import { DomainError } from "../../../domain/DomainError.js";
import { readCredential } from "../shared/credentials.js";
import { createMidtransClient } from "./midtrans/api.js";

const CLIENT_FACTORIES = { midtrans: createMidtransClient };
const UNUSABLE_KEY_CODES = ["gateway/key-rejected", "gateway/wrong-mode"];

export function createGatewayClient(gateway, credential) {
  return CLIENT_FACTORIES[gateway](credential);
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
