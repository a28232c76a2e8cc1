import { PIN_ROLES, pinChangeSchema } from "../../../domain/staff/pin.js";
import { defineOperation } from "../shared/defineOperation.js";
import { getPinReference, runWithVerifiedPin } from "./pins.js";
import { hashSecret } from "./secretHashes.js";
import { getStaffCollection, readCurrentStaff } from "./staffRecords.js";

/** Replaces the caller's PIN, and ends their PIN sign-ins on every other device. */
export const changePin = defineOperation(
  { schema: pinChangeSchema, roles: PIN_ROLES },
  ({ pin, newPin }, { token, staff: { id, businessId } }) =>
    runWithVerifiedPin(pin, {
      async readRecords(transaction) {
        return { staff: await readCurrentStaff(transaction, businessId, id) };
      },
      async writeChanges(transaction, { staff }) {
        const ownSignIns = Object.entries(staff.pinSignIns).filter(
          ([deviceId]) => deviceId === token.deviceId,
        );
        transaction.update(getPinReference(staff), await hashSecret(newPin));
        transaction.update(getStaffCollection(businessId).doc(id), {
          pinSignIns: Object.fromEntries(ownSignIns),
        });
      },
    }),
);
