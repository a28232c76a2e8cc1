import { assertPeriodInRange, getResumePeriodRange } from "../../../domain/community/duesPlan.js";
import { communityRequestSchema, monthSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { defineAdminOperation } from "./support/operations.js";

/** Starts, changes or ends a pause: no unissued month before `nextDuesPeriod` is billed. */
export const rescheduleDuesPlan = defineAdminOperation(
  communityRequestSchema.extend({ nextDuesPeriod: monthSchema }),
  (transaction, { nextDuesPeriod }) => {
    const { community, currentPeriod } = transaction;
    if (!community.duesPlan) {
      throw new DomainError("community/no-dues-plan", `community ${community.id} has no duesPlan`);
    }
    assertPeriodInRange(nextDuesPeriod, getResumePeriodRange(community, currentPeriod));
    transaction.updateCommunity({ nextDuesPeriod });
  },
);
