import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { codeSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { getPendingInviteCollection, inviteCollection } from "./invites.js";
import { getStaffCollection } from "./staffRecords.js";

/** Succeeds for another business's `code` as for an unknown one, and so reveals no invite. */
export const revokeInvite = defineOperation(
  { schema: z.object({ code: codeSchema }), roles: OWNER_ROLES },
  ({ code }, { staff: { businessId } }) =>
    firestore.runTransaction(async (transaction) => {
      const invite = toRecord(await transaction.get(inviteCollection.doc(code)));
      if (invite?.businessId === businessId && invite.usedById) {
        const staff = await transaction.get(getStaffCollection(businessId).doc(invite.usedById));
        throw new DomainError("invite/already-joined", `invite ${code} has a usedById`, {
          name: staff.get("name"),
        });
      }
      transaction.delete(getPendingInviteCollection(businessId).doc(code));
    }),
);
