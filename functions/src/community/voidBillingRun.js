import { setPendingMembers } from "../../../domain/community/billingRun.js";
import { voidLedgerBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { runAdminTransaction } from "./support/CommunityTransaction.js";
import {
  createVoidFields,
  getBillScope,
  readLedger,
  saveLedger,
  updateRunTotals,
} from "./support/ledgers.js";
import { defineOwnerOperation } from "./support/operations.js";

const CHUNK_SIZE = 50;

function listBills(ledgers) {
  return ledgers.flatMap((ledger) => ledger.bills);
}

/** Voids up to CHUNK_SIZE bills of the run `runId`, and returns whether more may remain. */
async function voidNextChunk(transaction, { runId, reason }, staff) {
  const run = await transaction.requireRecord("billingRuns", runId);
  const bills = await transaction.queryRecords(
    transaction
      .getCollection("bills")
      .where("runId", "==", runId)
      .where("isVoided", "==", false)
      .limit(CHUNK_SIZE),
  );
  const previousLedgers = await Promise.all(
    bills.map((bill) => readLedger(transaction, getBillScope(bill))),
  );

  const voidFields = createVoidFields(transaction, reason, staff);
  const ledgers = previousLedgers.map((previousLedger, index) => {
    const ledger = voidLedgerBill(previousLedger, bills[index].id, voidFields);
    saveLedger(transaction, previousLedger, ledger);
    return ledger;
  });
  const voidedRun = { ...run, voidedAt: run.voidedAt ?? transaction.now };
  transaction.saveRecord("billingRuns", run, setPendingMembers(voidedRun, []));
  updateRunTotals(transaction, listBills(previousLedgers), listBills(ledgers));
  return bills.length === CHUNK_SIZE;
}

/** Voids every bill of a billing run. A repeated call resumes an interrupted one. */
export const voidBillingRun = defineOwnerOperation(
  communityRequestSchema.extend({ runId: idSchema, reason: reasonSchema }),
  async ({ communityId, ...input }, { staff }) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await runAdminTransaction(communityId, staff, (transaction) =>
        voidNextChunk(transaction, input, staff),
      );
    }
  },
);
