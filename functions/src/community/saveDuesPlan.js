import {
  assertPeriodInRange,
  getFirstPeriodRange,
  hasIssuedDues,
} from "../../../domain/community/duesPlan.js";
import { communityRequestSchema, duesPlanSchema } from "../../../domain/community/schemas.js";
import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import { startDuesRuns } from "./support/billing.js";
import { defineBillingOperation } from "./support/operations.js";

/** Saves the plan. Its `firstPeriod` is fixed once a period has been issued. */
export const saveDuesPlan = defineBillingOperation(
  communityRequestSchema.extend({ ...duesPlanSchema.shape, ...expectedRecordShape }),
  async (transaction, { expectedRecord, ...duesPlan }, staff) => {
    const { community } = transaction;
    const { amountIdr, dueDay, firstPeriod } = duesPlan;
    assertExpectedRecord(community, expectedRecord, { duesPlan });
    if (hasIssuedDues(community)) {
      // A period that has begun keeps the previous terms, even when the schedule missed it.
      await startDuesRuns(transaction, { staffName: staff.name });
      transaction.updateCommunity({ duesPlan: { ...community.duesPlan, amountIdr, dueDay } });
      return;
    }
    assertPeriodInRange(firstPeriod, getFirstPeriodRange(community, transaction.currentPeriod));
    transaction.updateCommunity({ duesPlan, nextDuesPeriod: firstPeriod });
  },
);
