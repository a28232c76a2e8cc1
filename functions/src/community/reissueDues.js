import {
  canReissueRun,
  getDuesRunId,
  getReissueTerms,
  isReissuedWithRun,
  queueBills,
} from "../../../domain/community/billingRun.js";
import { communityRequestSchema, monthSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { defineBillingOperation } from "./support/operations.js";

/** Issues a voided dues `period` again, at the plan's current amount. A repeat changes nothing. */
export const reissueDues = defineBillingOperation(
  communityRequestSchema.extend({ period: monthSchema }),
  async (transaction, { period }, staff) => {
    const run = await transaction.requireRecord("billingRuns", getDuesRunId(period));
    const terms = getReissueTerms(run, transaction.community.duesPlan, transaction.today);
    if (!canReissueRun(run)) {
      if (run.voidedAt === null && run.amountIdr === terms.amountIdr) return;
      throw new DomainError(
        "community/run-not-voided",
        `run ${run.id} has billCount ${run.billCount}`,
      );
    }
    const bills = await transaction.findRecords("bills", "runId", run.id);
    const memberIds = bills
      .filter((bill) => isReissuedWithRun(bill, run))
      .map((bill) => bill.memberId);
    transaction.saveRecord(
      "billingRuns",
      run,
      queueBills({ ...run, ...terms, voidedAt: null }, memberIds, staff.name),
    );
  },
);
