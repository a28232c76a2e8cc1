import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { isActiveOwner, isFormerStaff, staffAccessSchema } from "../../../domain/staff/staff.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import {
  assertActiveOwner,
  assertBranchExists,
  deleteDriverPosition,
  findRemainingOwnerId,
  getStaffCollection,
  writeOwnerRemoval,
} from "./staffRecords.js";

export const updateStaff = defineOperation(
  { schema: staffAccessSchema.extend({ staffId: idSchema }), roles: OWNER_ROLES },
  ({ staffId, ...access }, { userId, staff: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      await assertActiveOwner(transaction, businessId, userId);
      const reference = getStaffCollection(businessId).doc(staffId);
      const staff = toRecord(await transaction.get(reference));
      if (!staff || isFormerStaff(staff)) {
        throw new DomainError("staff/not-found", `staffId ${staffId} is missing or has left`);
      }
      await assertBranchExists(transaction, businessId, access.branchId);

      if (isActiveOwner(staff) && !isActiveOwner(access)) {
        const ownerId = await findRemainingOwnerId(transaction, staff);
        if (!ownerId) {
          throw new DomainError("staff/last-owner", `staffId ${staffId} is the only active owner`);
        }
        await writeOwnerRemoval(transaction, businessId, ownerId);
      }
      if (!access.active || access.role !== "driver") deleteDriverPosition(transaction, staff);
      transaction.update(reference, access);
    }),
);
