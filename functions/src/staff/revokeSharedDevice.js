import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { getDeviceSecretReference, getSharedDeviceReference } from "./sharedDevices.js";
import { getStaffCollection } from "./staffRecords.js";

/** Deletes the device and ends its PIN sign-ins. Succeeds for a device that is already revoked. */
export const revokeSharedDevice = defineOperation(
  { schema: z.object({ deviceId: idSchema }), roles: OWNER_ROLES },
  ({ deviceId }, { staff: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      const signInField = `pinSignIns.${deviceId}`;
      const signedInStaff = await transaction.get(
        getStaffCollection(businessId).where(signInField, "!=", null),
      );
      signedInStaff.forEach(({ ref }) => transaction.update(ref, signInField, FieldValue.delete()));
      transaction.delete(getSharedDeviceReference(businessId, deviceId));
      transaction.delete(getDeviceSecretReference(businessId, deviceId));
    }),
);
