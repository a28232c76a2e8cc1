import { getFirstPeriodRange, hasIssuedDues } from "../../../domain/community/billingRun.js";
import { communityRequestSchema, duesPlanSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { startDuesRuns } from "./support/billing.js";
import { defineBillingCallable } from "./support/callables.js";

/** Saves the plan. Its `firstPeriod` is fixed once a period has been issued. */
export const saveDuesPlan = defineBillingCallable(
  communityRequestSchema.extend(duesPlanSchema.shape),
  async (transaction, { amountIdr, dueDay, firstPeriod }) => {
    const { community } = transaction;
    if (hasIssuedDues(community)) {
      // A period that has begun keeps the previous terms, even when the schedule missed it.
      await startDuesRuns(transaction, transaction.now);
      transaction.updateCommunity({ duesPlan: { ...community.duesPlan, amountIdr, dueDay } });
      return;
    }
    const { min, max } = getFirstPeriodRange(community, transaction.currentPeriod);
    if (firstPeriod < min || firstPeriod > max) {
      throw new DomainError("date/invalid", `firstPeriod ${firstPeriod} is not ${min} to ${max}`);
    }
    transaction.updateCommunity({
      duesPlan: { amountIdr, dueDay, firstPeriod },
      nextDuesPeriod: firstPeriod,
    });
  },
);
