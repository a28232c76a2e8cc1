import { DomainError } from "../../../domain/DomainError.js";
import { gatewayConnectionSchema } from "../../../domain/marketplace/gateway.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { readCredential, writeCredential } from "../shared/credentials.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { queryPendingCheckout } from "./collections.js";
import { createGatewayClient, isUnusableKeyError } from "./gateways.js";

async function isUsableCredential(gateway, credential) {
  try {
    await createGatewayClient(gateway, credential).verifyKey();
    return true;
  } catch (error) {
    if (isUnusableKeyError(error)) return false;
    throw error;
  }
}

// Only the account that started a payment can confirm it.
async function assertCanReplaceKey(businessId, gateway, serverKey) {
  const [savedCredential, pendingSales] = await Promise.all([
    readCredential(businessId, gateway),
    queryPendingCheckout("sellerBusinessId", businessId).get(),
  ]);
  if (pendingSales.empty || savedCredential.serverKey === serverKey) return;
  if (await isUsableCredential(gateway, savedCredential)) {
    throw new DomainError("gateway/pending-sales", `businessId ${businessId} has a pending sale`);
  }
}

async function readSavedKey(businessId, gateway) {
  const credential = await readCredential(businessId, gateway);
  if (!credential) {
    throw new DomainError(
      "gateway/key-required",
      `businessId ${businessId} has no saved serverKey`,
    );
  }
  return credential.serverKey;
}

/** Verifies the seller's server key with the gateway, and stores it encrypted. */
export const connectGateway = defineOperation(
  { schema: gatewayConnectionSchema, roles: OWNER_ROLES },
  async ({ gateway, mode, serverKey: newKey, sellerPhone }, { staff: { businessId } }) => {
    const serverKey = newKey ?? (await readSavedKey(businessId, gateway));
    const credential = { serverKey, mode };
    await createGatewayClient(gateway, credential)
      .verifyKey()
      .catch((error) => {
        throw isUnusableKeyError(error)
          ? new DomainError("gateway/invalid-key", error.message)
          : error;
      });
    await assertCanReplaceKey(businessId, gateway, serverKey);

    const batch = firestore.batch();
    writeCredential(batch, businessId, gateway, credential);
    batch.update(getBusinessReference(businessId), {
      gateway,
      gatewayMode: mode,
      sellerPhone,
      isGatewayKeyRejected: false,
    });
    await batch.commit();
  },
);
