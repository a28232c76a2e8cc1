import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { isActiveOwner, isFormerStaff, staffAccessSchema } from "../../../domain/staff.js";
import { defineCallable } from "../shared/defineCallable.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import {
  assertBranchExists,
  deleteDriverPosition,
  findRemainingOwnerId,
  getStaffCollection,
} from "./staffRecords.js";

export const updateStaff = defineCallable(
  { schema: staffAccessSchema.extend({ staffId: idSchema }), roles: OWNER_ROLES },
  ({ staffId, ...access }, { userId, staff: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      const staffCollection = getStaffCollection(businessId);
      const reference = staffCollection.doc(staffId);
      const snapshots = await transaction.getAll(staffCollection.doc(userId), reference);
      const [caller, staff] = snapshots.map(toRecord);
      // Another owner can remove the caller between the role check and this transaction.
      if (!isActiveOwner(caller)) {
        throw new DomainError("access/role", `userId ${userId} is not an active owner`);
      }
      if (!staff || isFormerStaff(staff)) {
        throw new DomainError("staff/not-found", `staffId ${staffId} is missing or has left`);
      }
      await assertBranchExists(transaction, businessId, access.branchId);

      if (isActiveOwner(staff) && !isActiveOwner(access)) {
        const ownerId = await findRemainingOwnerId(transaction, staff);
        if (!ownerId) {
          throw new DomainError("staff/last-owner", `staffId ${staffId} is the only active owner`);
        }
        transaction.update(getBusinessReference(businessId), { ownerId });
      }
      if (!access.active || access.role !== "driver") deleteDriverPosition(transaction, staff);
      transaction.update(reference, access);
    }),
);
