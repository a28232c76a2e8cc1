import { groupBy } from "../../../../domain/collections.js";
import { createBill } from "../../../../domain/community/bill.js";
import { createBillingRun } from "../../../../domain/community/billingRun.js";
import { addOpeningHistory } from "../../../../domain/community/ledger.js";
import { DomainError } from "../../../../domain/DomainError.js";
import {
  listMissingMonths,
  splitHistory,
  toRunTerms,
} from "../../../../domain/imports/memberHistory.js";
import { prepareMemberWithoutApp, saveMember } from "../../community/support/accounts.js";
import {
  createPaymentStamp,
  readLedger,
  saveLedgerRecords,
  updateRunTotals,
} from "../../community/support/ledgers.js";
import { processEntries } from "./processEntries.js";

/** Returns a Map from each member's id to their ledger, or to null when a merge has deleted them. */
async function readLedgers(transaction, memberIds) {
  const pairs = memberIds.map(async (memberId) => {
    const account = await transaction.readRecord("memberAccounts", memberId);
    return [memberId, account && (await readLedger(transaction, { memberId }))];
  });
  return new Map(await Promise.all(pairs));
}

/** The member counts as having joined by their first month, so that the matrix shows it. */
function addHistory(transaction, ledger, { entryId, history, staff }) {
  const { newMonths, settledMonths } = splitHistory(history);
  const [joinedPeriod] = [
    ledger.account.joinedPeriod,
    ...newMonths.map(({ period }) => period),
  ].sort();
  const account = { ...ledger.account, joinedPeriod };
  const stamp = { staffName: staff.name, createdAt: transaction.now };
  const items = [
    ...newMonths.map((month) => ({
      bill: createBill(toRunTerms(month), account, stamp),
      paidIdr: month.paidIdr,
    })),
    ...settledMonths.map(({ period, settledIdr }) => ({
      bill: account.duesByPeriod[period],
      paidIdr: settledIdr,
    })),
  ];
  const paymentFields = { ...createPaymentStamp(transaction, account, staff), id: entryId };
  return addOpeningHistory({ ...ledger, account }, items, paymentFields);
}

function createMissingRuns(transaction, { runs, months, staff }) {
  for (const [period, [month]] of groupBy(months, (other) => other.period)) {
    if (runs.some((run) => run.period === period)) continue;
    const stamp = { staffName: staff.name, createdAt: transaction.now };
    transaction.createRecord("billingRuns", createBillingRun(toRunTerms(month), [], stamp));
  }
}

export async function commitMemberEntries(transaction, { staff }, entries) {
  const storedIds = entries
    .filter(({ action }) => action === "add")
    .map(({ recordId }) => recordId);
  const [ledgers, runs] = await Promise.all([
    readLedgers(transaction, storedIds),
    transaction.findRecords("billingRuns", "kind", "dues"),
  ]);
  const changes = [];

  function getLedger({ action, recordId, profile }) {
    if (action === "add") return ledgers.get(recordId);
    const member = { memberId: recordId, profile: { ...profile, isExempt: false }, staff };
    return { account: prepareMemberWithoutApp(transaction, member), bills: [], payments: [] };
  }

  const results = processEntries(entries, (entry) => {
    const previousLedger = getLedger(entry);
    if (!previousLedger) {
      throw new DomainError("community/not-found", `member ${entry.recordId} does not exist`);
    }
    const history = listMissingMonths(previousLedger.account, entry.balances);
    const ledger = addHistory(transaction, previousLedger, { entryId: entry.id, history, staff });
    saveLedgerRecords(transaction, previousLedger, ledger);
    saveMember(transaction, entry.action === "add" ? previousLedger.account : null, ledger.account);
    ledgers.set(entry.recordId, ledger);
    changes.push({ previousLedger, ledger, history });
    return { balances: history, previousJoinedPeriod: previousLedger.account.joinedPeriod };
  });

  createMissingRuns(transaction, {
    runs,
    months: changes.flatMap(({ history }) => history),
    staff,
  });
  updateRunTotals(
    transaction,
    changes.flatMap(({ previousLedger }) => previousLedger.bills),
    changes.flatMap(({ ledger }) => ledger.bills),
  );
  return results;
}
