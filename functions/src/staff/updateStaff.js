import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import {
  getAccess,
  hasSameAccess,
  isActiveOwner,
  staffAccessSchema,
} from "../../../domain/staff/staff.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { releaseStaffSeats } from "../training/seats.js";
import {
  assertActiveOwner,
  assertBranchExists,
  createActivationFields,
  deleteDriverPosition,
  findRemainingOwnerId,
  getStaffCollection,
  readCurrentStaff,
  writeOwnerRemoval,
  writePinRemoval,
} from "./staffRecords.js";

function assertChangeAllowed(staff, { access, expectedAccess }) {
  if (!hasSameAccess(staff, expectedAccess)) {
    throw new DomainError(
      "staff/access-changed",
      `the access of staff ${staff.id} differs from expectedAccess`,
      getAccess(staff),
    );
  }
  if (access.role === "owner" && staff.email === null) {
    throw new DomainError("staff/owner-needs-email", `staff ${staff.id} has no email`);
  }
}

async function assertNoOpenCashSession(transaction, { id, businessId, name }) {
  const reference = getBusinessReference(businessId).collection("openCashSessions").doc(id);
  const lookup = await transaction.get(reference);
  if (lookup.exists) {
    throw new DomainError("staff/cash-session-open", `staff ${id} has an open cash session`, {
      name,
      sessionId: lookup.get("sessionId"),
    });
  }
}

/** `expectedAccess` is the access that the owner saw. A repeat changes nothing. */
export const updateStaff = defineOperation(
  {
    schema: staffAccessSchema.extend({ staffId: idSchema, expectedAccess: staffAccessSchema }),
    roles: OWNER_ROLES,
  },
  async ({ staffId, expectedAccess, ...access }, { userId, staff: { businessId } }) => {
    await firestore.runTransaction(async (transaction) => {
      await assertActiveOwner(transaction, businessId, userId);
      const staff = await readCurrentStaff(transaction, businessId, staffId);
      if (hasSameAccess(staff, access)) return;
      assertChangeAllowed(staff, { access, expectedAccess });
      if (staff.active) await assertNoOpenCashSession(transaction, staff);
      await assertBranchExists(transaction, businessId, access.branchId);

      if (isActiveOwner(staff) && !isActiveOwner(access)) {
        const ownerId = await findRemainingOwnerId(transaction, staff);
        if (!ownerId) {
          throw new DomainError("staff/last-owner", `staffId ${staffId} is the only active owner`);
        }
        await writeOwnerRemoval(transaction, businessId, ownerId);
      }
      if (!access.active || access.role !== "driver") deleteDriverPosition(transaction, staff);
      const keepsPinSignIns = access.active && access.branchId === staff.branchId;
      transaction.update(getStaffCollection(businessId).doc(staffId), {
        ...access,
        ...createActivationFields(staff, access.active),
        ...(!keepsPinSignIns && { pinSignIns: {} }),
      });
      if (access.role === "owner") writePinRemoval(transaction, staff);
    });
    if (!access.active) await releaseStaffSeats(staffId);
  },
);
