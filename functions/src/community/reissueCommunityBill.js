import { getEffectiveDueDate } from "../../../domain/community/bill.js";
import { reissueLedgerBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { updateLedger } from "./support/ledgers.js";
import { defineAdminOperation } from "./support/operations.js";

/** Uses the run's amount, which differs from the bill's after its period was issued again. */
export const reissueCommunityBill = defineAdminOperation(
  communityRequestSchema.extend({ billId: idSchema }),
  async (transaction, { billId }, staff) => {
    const { memberId, runId, dueDate } = await transaction.requireRecord("bills", billId);
    const { amountIdr } = await transaction.requireRecord("billingRuns", runId);

    await updateLedger(transaction, { memberId, billIds: [billId] }, (ledger) =>
      reissueLedgerBill(ledger, billId, {
        amountIdr,
        dueDate: getEffectiveDueDate(dueDate, transaction.today),
        staffName: staff.name,
        reissuedAt: transaction.now,
      }),
    );
  },
);
