// Billing has two steps. One transaction starts a run, which fixes its members and amount. Further
// transactions each bill a chunk of its pending members, so an interrupted run can resume.
import { getBusinessMonth } from "../../../../domain/businessDate.js";
import { groupBy } from "../../../../domain/collections.js";
import {
  createBill,
  getEffectiveDueDate,
  sortOldestFirst,
} from "../../../../domain/community/bill.js";
import {
  createBillingRun,
  createDuesTerms,
  getDuesRunId,
  isRunVoided,
  queueBills,
  setPendingMembers,
} from "../../../../domain/community/billingRun.js";
import { advanceDuesSchedule, listUnissuedPeriods } from "../../../../domain/community/duesPlan.js";
import { addBill, reissueLedgerBill } from "../../../../domain/community/ledger.js";
import { getDuesBill, needsDuesBill } from "../../../../domain/community/memberStanding.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { toRecord } from "../../../../domain/record.js";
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
      .select("status", "isExempt", "joinedPeriod", "duesByPeriod"),
  );
}

/** Starts each unissued dues period that has begun by `date`. The schedule has no `staffName`. */
export async function startDuesRuns(transaction, { date = transaction.now, staffName = null }) {
  const { community } = transaction;
  const periods = listUnissuedPeriods(community, getBusinessMonth(date, community.timeZone));
  if (periods.length === 0) return;

  const [accounts, ...savedRuns] = await Promise.all([
    readActiveAccounts(transaction),
    ...periods.map((period) => transaction.readRecord("billingRuns", getDuesRunId(period))),
  ]);
  periods.forEach((period, index) => {
    const memberIds = listIds(accounts.filter((account) => needsDuesBill(account, period)));
    const planTerms = createDuesTerms(community.duesPlan, period);
    const terms = {
      ...planTerms,
      dueDate: getEffectiveDueDate(planTerms.dueDate, transaction.today),
    };
    // A period already has a run when a member's opening history includes it.
    const savedRun = savedRuns[index];
    const run = savedRun
      ? queueBills({ ...savedRun, ...terms }, memberIds, staffName)
      : createBillingRun(terms, memberIds, { staffName, createdAt: transaction.now });
    transaction.saveRecord("billingRuns", savedRun, run);
  });
  transaction.updateCommunity(advanceDuesSchedule(community, periods));
}

function findSavedBill(run, account) {
  return run.kind === "dues" ? getDuesBill(account, run.period) : null;
}

/** Returns `ledger` with the bill of `run`, which is reissued when the member has a voided one. */
function issueBill({ today, now }, run, ledger) {
  const { amountIdr, queuedByName: staffName } = run;
  const dueDate = getEffectiveDueDate(run.dueDate, today);
  const savedBill = findSavedBill(run, ledger.account);
  if (!savedBill) {
    return addBill(
      ledger,
      createBill({ ...run, dueDate }, ledger.account, { staffName, createdAt: now }),
    );
  }
  if (ledger.account.isExempt) return ledger;
  return reissueLedgerBill(ledger, savedBill.id, {
    amountIdr,
    dueDate,
    staffName,
    reissuedAt: now,
  });
}

/** Bills the next chunk of the run `runId`, and returns whether the run is complete. */
async function issueNextChunk(transaction, runId) {
  const run = await transaction.requireRecord("billingRuns", runId);
  const memberIds = run.pendingMemberIds.slice(0, CHUNK_SIZE);
  const accounts = await transaction.requireRecords("memberAccounts", memberIds);
  const creditIds = accounts.flatMap((account) => listIds(account.credits));
  const savedBillIds = accounts.flatMap((account) => findSavedBill(run, account)?.id ?? []);
  const [creditPayments, savedBills] = await Promise.all([
    transaction.requireRecords("payments", creditIds),
    transaction.requireRecords("bills", savedBillIds),
  ]);
  const billsByMemberId = groupBy(savedBills, (bill) => bill.memberId);
  const paymentsByMemberId = groupBy(creditPayments, (payment) => payment.memberId);

  const bills = accounts.flatMap((account) => {
    // A member with credit has no open bill, so a new bill never changes another one.
    const payments = paymentsByMemberId.get(account.id) ?? [];
    const previousLedger = { account, bills: billsByMemberId.get(account.id) ?? [], payments };
    const ledger = issueBill(transaction, run, previousLedger);
    saveLedger(transaction, previousLedger, ledger);
    return ledger.bills;
  });
  const nextRun = setPendingMembers(run, run.pendingMemberIds.slice(CHUNK_SIZE));
  transaction.saveRecord("billingRuns", run, nextRun);
  updateRunTotals(transaction, savedBills, bills);
  return nextRun.isComplete;
}

export function queryIncompleteRuns(runs) {
  return runs
    .where("isComplete", "==", false)
    .orderBy("dueDate")
    .select("kind", "period", "dueDate");
}

/** Issues the pending bills, in the order in which credit settles them. */
export async function completeBillingRuns(communityId) {
  const runs = firestore.collection(`communities/${communityId}/billingRuns`);
  const incompleteRuns = (await queryIncompleteRuns(runs).get()).docs.map(toRecord);
  for (const { id: runId } of sortOldestFirst(incompleteRuns)) {
    let isComplete = false;
    while (!isComplete) {
      isComplete = await runCommunityTransaction(communityId, (transaction) =>
        issueNextChunk(transaction, runId),
      );
    }
  }
}

/** Queues `memberIds` in the issued dues `period`, at that period's amount. */
export async function queueLateDues(transaction, { period, memberIds, staff }) {
  if (!transaction.community.issuedDuesPeriods.includes(period)) {
    throw new DomainError("community/period-unavailable", `period ${period} has not been issued`);
  }
  const run = await transaction.requireRecord("billingRuns", getDuesRunId(period));
  if (isRunVoided(run)) throw new DomainError("community/run-voided", `run ${run.id} is voided`);
  transaction.saveRecord("billingRuns", run, queueBills(run, memberIds, staff.name));
}
