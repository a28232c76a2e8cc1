import { createHash } from "node:crypto";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { newStaffSchema } from "../../../domain/staff/staff.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { createPinFields, getPinReference } from "./pins.js";
import { matchesHash } from "./secretHashes.js";
import {
  assertActiveOwner,
  assertBranchExists,
  getStaffCollection,
  queryBranchStaff,
  writeNewStaff,
} from "./staffRecords.js";

/** The id becomes a uid, so it is a hash: a caller who chose it could sign in as any user. */
function deriveStaffId(businessId, requestId) {
  return createHash("sha256").update(`${businessId}:${requestId}`).digest("hex").slice(0, 32);
}

async function assertSameInput(savedStaff, storedPin, { pin, ...fields }) {
  const hasSameFields = Object.entries(fields).every(
    ([field, value]) => savedStaff[field] === value,
  );
  if (hasSameFields && storedPin && (await matchesHash(pin, storedPin))) return;
  throw new DomainError("staff/already-added", `staff ${savedStaff.id} has other values`, {
    name: savedStaff.name,
  });
}

/** A shared device lists staff by name, so namesakes in one branch could not find their own. */
async function assertUniqueName(transaction, businessId, { name, branchId }) {
  const { docs } = await transaction.get(queryBranchStaff(businessId, branchId));
  if (docs.some((staff) => staff.get("name").toLowerCase() === name.toLowerCase())) {
    throw new DomainError("staff/name-taken", `name "${name}" exists in branch ${branchId}`);
  }
}

/** Adds a staff member who has a PIN and no email. Returns `{ staffId }`, also for a repeat. */
export const addStaff = defineOperation(
  { schema: newStaffSchema.extend({ requestId: idSchema }), roles: OWNER_ROLES },
  ({ requestId, pin, ...fields }, { userId, staff: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      await assertActiveOwner(transaction, businessId, userId);
      const staffId = deriveStaffId(businessId, requestId);
      const pinReference = getPinReference({ businessId, id: staffId });
      const snapshots = await transaction.getAll(
        getStaffCollection(businessId).doc(staffId),
        pinReference,
      );
      const [savedStaff, storedPin] = snapshots.map(toRecord);
      if (savedStaff) {
        await assertSameInput(savedStaff, storedPin, { pin, ...fields });
        return { staffId };
      }

      await assertBranchExists(transaction, businessId, fields.branchId);
      await assertUniqueName(transaction, businessId, fields);
      transaction.create(pinReference, await createPinFields(pin));
      writeNewStaff(transaction, {
        ...fields,
        userId: staffId,
        businessId,
        email: null,
        hasPin: true,
      });
      return { staffId };
    }),
);
