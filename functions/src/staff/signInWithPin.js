import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { z } from "zod";
import { getBusinessDate } from "../../../domain/businessDate.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { PIN_ROLES, pinSchema } from "../../../domain/staff/pin.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { app } from "../shared/firebase.js";
import { getPinReference, runWithVerifiedPin } from "./pins.js";
import {
  assertDeviceExists,
  defineDeviceOperation,
  getSharedDeviceReference,
} from "./sharedDevices.js";
import { getStaffCollection } from "./staffRecords.js";

/**
 * Returns `{ customToken, isFirstOfDay }`. A custom token can be exchanged again for an hour, each
 * time with a new `auth_time`, so a PIN sign-in is identified by its `signInId` instead.
 */
export const signInWithPin = defineDeviceOperation(
  { schema: z.object({ staffId: idSchema, pin: pinSchema }) },
  async ({ staffId, pin }, { business, branch, device }) => {
    const deviceReference = getSharedDeviceReference(business.id, device.id);
    const staffReference = getStaffCollection(business.id).doc(staffId);
    const claims = { businessId: business.id, deviceId: device.id, signInId: randomUUID() };

    const isFirstOfDay = await runWithVerifiedPin(pin, {
      async readRecords(transaction) {
        await assertDeviceExists(transaction, deviceReference);
        const staff = toRecord(await transaction.get(staffReference));
        if (!staff?.active || staff.branchId !== branch.id || !PIN_ROLES.includes(staff.role)) {
          throw new DomainError(
            "pin/unavailable",
            `staffId ${staffId} cannot sign in at branch ${branch.id}`,
          );
        }
        return { staff };
      },
      writeChanges(transaction, { staff, storedPin }) {
        const now = new Date();
        const lastSignInDate = getBusinessDate(now, branch.timeZone);
        transaction.update(staffReference, `pinSignIns.${device.id}`, claims.signInId);
        transaction.update(deviceReference, { lastSignIn: createStaffStamp(staff, now) });
        transaction.update(getPinReference(staff), { lastSignInDate });
        return storedPin.lastSignInDate !== lastSignInDate;
      },
    });
    return { customToken: await getAuth(app).createCustomToken(staffId, claims), isFirstOfDay };
  },
);
