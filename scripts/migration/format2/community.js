// Format 1 did not record who made a bill, a void, a review or a cash entry, so those names are null.
import { getBusinessDate } from "../../../domain/businessDate.js";
import { summarizeLedger } from "../../../domain/community/accountSummary.js";
import { EMPTY_ANNOUNCEMENT_STATE } from "../../../domain/community/announcement.js";
import { addIndexFields, toDirectoryEntry } from "../../../domain/community/memberIndex.js";
import { applyAccountChange, createOverview } from "../../../domain/community/overview.js";

function addOfficers(community) {
  return { officerBusinessIds: [], ...community };
}

function addAnnouncementState(membership) {
  return { ...EMPTY_ANNOUNCEMENT_STATE, ...membership };
}

function convertBillingRun({ chosenMemberIds, ...run }) {
  return { staffName: null, queuedByName: null, voidedAt: null, ...run };
}

function addStaffName(record) {
  return { staffName: null, ...record };
}

function addVoidedByName(record) {
  return record.isVoided ? { voidedByName: null, ...record } : record;
}

function convertBill(bill) {
  const reissues = bill.reissues.map((reissue) => ({
    voidedByName: null,
    staffName: null,
    ...reissue,
  }));
  return { isDuplicate: false, ...bill, reissues };
}

/** Format 1 left a proof "accepted" after its payment was voided. */
async function convertProof(record, reader) {
  if ("updatedAt" in record) return record;
  const { rejectionReason, reviewedAt, ...fields } = record;
  const payment = fields.paymentId && (await reader.readRecord(`payments/${fields.paymentId}`));
  const proof = {
    ...fields,
    acceptedIdr: payment ? payment.amountIdr : null,
    reason: rejectionReason,
    updatedByName: null,
    updatedAt: reviewedAt ?? fields.createdAt,
  };
  if (!payment?.isVoided) return proof;
  return { ...proof, status: "voided", reason: payment.voidReason, updatedAt: payment.voidedAt };
}

async function convertAccount(account, reader) {
  if ("events" in account) return account;
  const { id, businessId, status } = account;
  const business = businessId && (await reader.readRecord(`/businesses/${businessId}`));
  const bills = await reader.listRecords("bills", { memberId: id });
  const { duesByPeriod, oneOffBills } = summarizeLedger({
    account: { ...account, oneOffBills: [] },
    bills,
    payments: [],
  });
  return {
    ...account,
    businessName: businessId && (business?.name ?? account.name),
    // In format 1, a personal code outlived its member's removal.
    joinCode: status === "active" ? account.joinCode : null,
    linkCandidates: [],
    events: [],
    duesByPeriod,
    oneOffBills,
  };
}

async function recomputeOverview(overview, reader) {
  if ("adminBusinessIds" in overview) return overview;
  const { lastMemberNumber, lastReceiptNumber } = overview;
  const accounts = await reader.listRecords("memberAccounts");
  return accounts.reduce((totals, account) => applyAccountChange(totals, null, account), {
    ...createOverview(overview),
    lastMemberNumber,
    lastReceiptNumber,
  });
}

async function addCashBookDates(cashBook, reader) {
  if ("openingDate" in cashBook) return cashBook;
  const { timeZone } = await reader.readRecord(`/${reader.path.split("/", 2).join("/")}`);
  const entries = await reader.listRecords("cashEntries");
  const payments = await reader.listRecords("payments");
  const openingDates = entries.filter(({ kind }) => kind === "opening").map(({ date }) => date);
  const otherDates = [
    ...entries.filter(({ kind }) => kind !== "opening").map(({ date }) => date),
    ...payments.map(({ createdAt }) => getBusinessDate(createdAt, timeZone)),
  ];
  return {
    ...cashBook,
    openingDate: openingDates.sort()[0] ?? null,
    firstEntryDate: otherDates.sort()[0] ?? null,
  };
}

export const transforms = {
  "businesses/*/memberships": [addAnnouncementState],
  communities: [addOfficers],
  "communities/*/billingRuns": [convertBillingRun],
  "communities/*/bills": [convertBill, addStaffName, addVoidedByName],
  "communities/*/cashBook": [addCashBookDates],
  "communities/*/cashEntries": [addStaffName],
  "communities/*/memberAccounts": [convertAccount, addIndexFields],
  "communities/*/members": [toDirectoryEntry],
  "communities/*/overviews": [recomputeOverview],
  "communities/*/paymentProofs": [convertProof, addStaffName],
  "communities/*/payments": [addVoidedByName],
};
