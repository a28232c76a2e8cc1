import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { readOwnStaff, writeDeparture } from "./staffRecords.js";

/** Frees a deactivated staff member to join or create another business. */
export const leaveBusiness = defineOperation({ schema: z.object({}) }, (_, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const staff = await readOwnStaff(transaction, userId);
    if (!staff) return;
    if (staff.active) throw new DomainError("staff/still-active", `staff ${userId} is active`);
    writeDeparture(transaction, staff);
  }),
);
