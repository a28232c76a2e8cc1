import { randomBytes } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { newSharedDeviceSchema } from "../../../domain/staff/sharedDevice.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { hashSecret } from "./secretHashes.js";
import { getDeviceSecretReference, getSharedDeviceReference } from "./sharedDevices.js";
import { assertActiveOwner, assertBranchExists } from "./staffRecords.js";

const SECRET_BYTE_COUNT = 32;

/** Returns the device's credential. A repeated `deviceId` replaces the secret whose response was lost. */
export const registerSharedDevice = defineOperation(
  { schema: newSharedDeviceSchema.extend({ deviceId: idSchema }), roles: OWNER_ROLES },
  async ({ deviceId, ...settings }, { userId, staff: { businessId } }) => {
    const secret = randomBytes(SECRET_BYTE_COUNT).toString("base64url");
    const secretHash = await hashSecret(secret);

    await firestore.runTransaction(async (transaction) => {
      await assertActiveOwner(transaction, businessId, userId);
      await assertBranchExists(transaction, businessId, settings.branchId);
      transaction.set(getDeviceSecretReference(businessId, deviceId), secretHash);
      transaction.set(getSharedDeviceReference(businessId, deviceId), {
        ...settings,
        lastSignIn: null,
        createdById: userId,
        createdAt: FieldValue.serverTimestamp(),
      });
    });
    return { businessId, deviceId, secret };
  },
);
