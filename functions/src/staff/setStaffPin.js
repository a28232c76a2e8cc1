import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { pinSchema } from "../../../domain/staff/pin.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { createPinFields, getPinReference } from "./pins.js";
import {
  assertActiveOwner,
  getStaffCollection,
  readCurrentStaff,
  writePinRemoval,
} from "./staffRecords.js";

/** Gives or resets a PIN, or removes it when `pin` is null. Ends the staff member's PIN sign-ins. */
export const setStaffPin = defineOperation(
  { schema: z.object({ staffId: idSchema, pin: pinSchema.nullable() }), roles: OWNER_ROLES },
  ({ staffId, pin }, { userId, staff: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      await assertActiveOwner(transaction, businessId, userId);
      const staff = await readCurrentStaff(transaction, businessId, staffId);
      if (staff.role === "owner")
        throw new DomainError("pin/owner", `staffId ${staffId} is an owner`);
      if (pin === null) {
        writePinRemoval(transaction, staff);
        return;
      }
      transaction.set(getPinReference(staff), await createPinFields(pin));
      transaction.update(getStaffCollection(businessId).doc(staffId), {
        hasPin: true,
        pinSignIns: {},
      });
    }),
);
