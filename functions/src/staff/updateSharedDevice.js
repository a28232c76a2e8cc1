import { idSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { sharedDeviceSettingsSchema } from "../../../domain/staff/sharedDevice.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { assertDeviceExists, getSharedDeviceReference } from "./sharedDevices.js";

export const updateSharedDevice = defineOperation(
  { schema: sharedDeviceSettingsSchema.extend({ deviceId: idSchema }), roles: OWNER_ROLES },
  ({ deviceId, ...settings }, { staff: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getSharedDeviceReference(businessId, deviceId);
      await assertDeviceExists(transaction, reference);
      transaction.update(reference, settings);
    }),
);
