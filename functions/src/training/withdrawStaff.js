import { DomainError } from "../../../domain/DomainError.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { enrollmentKeySchema } from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { getEnrollmentReference } from "./references.js";
import { releaseSeat } from "./seats.js";

export const withdrawStaff = defineOperation(
  { schema: enrollmentKeySchema, roles: OWNER_ROLES },
  (enrollmentKey, { staff: { businessId } }) => {
    const reference = getEnrollmentReference({ ...enrollmentKey, businessId });

    return firestore.runTransaction(async (transaction) => {
      const enrollment = await transaction.get(reference);
      if (!enrollment.exists) return;
      if (enrollment.get("status") !== "registered") {
        throw new DomainError("enrollment/has-result", `enrollment ${reference.id} has a result`);
      }
      releaseSeat(transaction, enrollment);
    });
  },
);
