import { getBusinessDate, getBusinessMonth } from "../../../../domain/businessDate.js";
import { wasAdmitted } from "../../../../domain/community/memberAccount.js";
import { subtractStoredCredit } from "../../../../domain/imports/memberCredit.js";
import {
  createMemberHistory,
  getFirstPaidPeriod,
  listMissingMonths,
} from "../../../../domain/imports/memberHistory.js";
import { toRecord } from "../../../../domain/record.js";
import { listRecords } from "./businessRecords.js";

export { toNameKey } from "../../../../domain/community/linkCandidates.js";
export { summarizeMemberHistory as summarizeBalances } from "../../../../domain/imports/memberHistory.js";
export { commitMemberEntries as commitEntries } from "./commitMemberEntries.js";
export { undoMemberEntries as undoEntries } from "./undoMemberEntries.js";

// A member can have 85 months of bills.
export const CHUNK_SIZE = 15;

export async function readContext({ reference }, { settings, records }) {
  const [community, accounts, runs] = await Promise.all([
    reference.get().then(toRecord),
    listRecords(reference.collection("memberAccounts")),
    listRecords(reference.collection("billingRuns").where("kind", "==", "dues")),
  ]);
  const now = new Date();
  const currentPeriod = getBusinessMonth(now, community.timeZone);
  return {
    community,
    runs,
    currentPeriod,
    today: getBusinessDate(now, community.timeZone),
    firstPaidPeriod: getFirstPaidPeriod(records, currentPeriod),
    pastDuesIdr: settings.pastDuesIdr,
    storedRecords: accounts.filter(wasAdmitted).flatMap(listIdentities),
  };
}

/** A merge deletes the source member, so the target also stands for the ids that it absorbed. */
function listIdentities(account) {
  const { id, name, phone, events } = account;
  const mergedIdentities = events
    .filter(({ subjectId }) => subjectId)
    .map(({ subjectId, subjectName }) => ({
      id: subjectId,
      name: subjectName,
      isHidden: true,
      mergedIntoId: id,
      account,
    }));
  return [{ id, name, phone, account }, ...mergedIdentities];
}

export function prepareRecord(context, record) {
  const { name, ownerName, phone } = record;
  return { profile: { name, ownerName, phone }, balances: createMemberHistory(context, record) };
}

export function compareWithStored(
  { currentPeriod },
  { balances },
  { storedRecord, entries, skippedEntries },
) {
  const { account } = storedRecord;
  const { months, coveredIdrByPeriod } = subtractStoredCredit(
    listMissingMonths(account, balances),
    {
      account,
      entries: [...entries, ...skippedEntries],
      currentPeriod,
    },
  );
  return { target: account, missingBalances: months, entryFields: { coveredIdrByPeriod } };
}

/** Gives the range of the imported months, and the dues of those that precede the community's plan. */
export function describeAssumptions({ community, pastDuesIdr }, rows) {
  const periods = [
    ...new Set(rows.flatMap(({ balances }) => balances.map(({ period }) => period))),
  ].sort();
  if (periods.length === 0) return {};
  return {
    firstPeriod: periods[0],
    lastPeriod: periods.at(-1),
    pastDuesIdr: pastDuesIdr ?? community.duesPlan.amountIdr,
  };
}
