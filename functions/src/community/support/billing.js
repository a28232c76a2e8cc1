// Billing has two steps. One transaction starts a run, which fixes its members and amount. Further
// transactions each bill a chunk of its pending members, so an interrupted run can resume.
import { getBusinessMonth } from "../../../../domain/businessDate.js";
import { groupBy } from "../../../../domain/collections.js";
import { createBill } from "../../../../domain/community/bill.js";
import {
  createBillingRun,
  createDuesTerms,
  setPendingMembers,
} from "../../../../domain/community/billingRun.js";
import { advanceDuesSchedule, listUnissuedPeriods } from "../../../../domain/community/duesPlan.js";
import { addBill } from "../../../../domain/community/ledger.js";
import { isBillable } from "../../../../domain/community/memberAccount.js";
import { firestore } from "../../shared/firebase.js";
import { runCommunityTransaction } from "./CommunityTransaction.js";
import { listIds, saveLedger, updateRunTotals } from "./ledgers.js";

const CHUNK_SIZE = 150;

/** Returns the active members' accounts, with only the fields that decide who is billed. */
export function readActiveAccounts(transaction) {
  return transaction.queryRecords(
    transaction
      .getCollection("memberAccounts")
      .where("status", "==", "active")
      .select("status", "isExempt", "joinedPeriod"),
  );
}

/** Starts a run for each dues period that has begun by `date` and has none. */
export async function startDuesRuns(transaction, date) {
  const { community } = transaction;
  const periods = listUnissuedPeriods(community, getBusinessMonth(date, community.timeZone));
  if (periods.length === 0) return;

  const accounts = await readActiveAccounts(transaction);
  for (const period of periods) {
    const memberIds = listIds(accounts.filter((account) => isBillable(account, period)));
    const terms = createDuesTerms(community.duesPlan, period);
    transaction.createRecord("billingRuns", createBillingRun(terms, memberIds, transaction.now));
  }
  transaction.updateCommunity(advanceDuesSchedule(community, periods));
}

/** Bills the next chunk of the run `runId`, and returns whether the run is complete. */
async function issueNextChunk(transaction, runId) {
  const run = await transaction.requireRecord("billingRuns", runId);
  const memberIds = run.pendingMemberIds.slice(0, CHUNK_SIZE);
  const accounts = await transaction.requireRecords("memberAccounts", memberIds);
  const creditIds = accounts.flatMap((account) => listIds(account.credits));
  const creditPayments = await transaction.requireRecords("payments", creditIds);
  const paymentsByMemberId = groupBy(creditPayments, (payment) => payment.memberId);

  const bills = accounts.flatMap((account) => {
    // A member with credit has no open bill, so a new bill never changes another one.
    const payments = paymentsByMemberId.get(account.id) ?? [];
    const previousLedger = { account, bills: [], payments };
    const ledger = addBill(previousLedger, createBill(run, account, transaction.now));
    saveLedger(transaction, previousLedger, ledger);
    return ledger.bills;
  });
  const nextRun = setPendingMembers(run, run.pendingMemberIds.slice(CHUNK_SIZE));
  transaction.saveRecord("billingRuns", run, nextRun);
  updateRunTotals(transaction, [], bills);
  return nextRun.isComplete;
}

/** Narrows the query `runs` to incomplete ones, in the order in which credit settles them. */
export function queryIncompleteRuns(runs) {
  return runs.where("isComplete", "==", false).orderBy("dueDate").select();
}

export async function completeBillingRuns(communityId) {
  const runs = firestore.collection(`communities/${communityId}/billingRuns`);
  for (const { id: runId } of (await queryIncompleteRuns(runs).get()).docs) {
    let isComplete = false;
    while (!isComplete) {
      isComplete = await runCommunityTransaction(communityId, (transaction) =>
        issueNextChunk(transaction, runId),
      );
    }
  }
}
