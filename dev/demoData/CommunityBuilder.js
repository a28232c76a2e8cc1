import { getBusinessDate, getBusinessMonth } from "../../domain/businessDate.js";
import {
  countResponses,
  createAnnouncement,
  createMeetingResponse,
  EMPTY_ANNOUNCEMENT_STATE,
} from "../../domain/community/announcement.js";
import { createBill, summarizeBills } from "../../domain/community/bill.js";
import { createBillingRun, createDuesTerms } from "../../domain/community/billingRun.js";
import {
  createCashEntry,
  createPaymentReversal,
  EMPTY_CASH_BOOK,
  isPriorPeriodCorrection,
  postCashEntry,
  postPaymentChanges,
} from "../../domain/community/cashBook.js";
import { createCommunity } from "../../domain/community/community.js";
import { advanceDuesSchedule } from "../../domain/community/duesPlan.js";
import { addBill, addOpeningHistory, addPayment } from "../../domain/community/ledger.js";
import {
  activateAccount,
  createMemberAccount,
  toMembership,
} from "../../domain/community/memberAccount.js";
import { addIndexFields, toDirectoryEntry } from "../../domain/community/memberIndex.js";
import { needsDuesBill } from "../../domain/community/memberStanding.js";
import { applyAccountChange, createOverview } from "../../domain/community/overview.js";
import { addPendingProof, createPaymentProof } from "../../domain/community/paymentProof.js";
import { isManagedBy, listAdminBusinessIds } from "../../domain/community/roles.js";
import { getPhotoPath, getThumbnailPath } from "../../domain/photo.js";
import { TRANSFER_PHOTO_BASE64 } from "./transferPhoto.js";

export const COMMUNITY_PROFILE = {
  name: "Paguyuban Laundry Jaksel",
  city: "Jakarta Selatan",
  timeZone: "WIB",
  bankName: "BCA",
  bankAccountNumber: "0000123456",
  bankAccountHolder: "Dewi Anggraini",
  requiresApproval: false,
};

const { timeZone, bankAccountHolder: staffName } = COMMUNITY_PROFILE;

/** Builds a community's documents in memory with the domain rules, for demo data and fixtures. */
export class CommunityBuilder {
  ledgers = new Map();
  runs = [];
  proofs = [];
  cashEntries = [];
  announcements = [];
  meetingResponses = [];
  sequences = { lastMemberNumber: 0, lastReceiptNumber: 0 };

  constructor({ id, managerBusinessId, joinCode, createdAt, duesPlan = null, ...profile }) {
    this.id = id;
    this.path = `communities/${id}`;
    this.joinCode = joinCode;
    this.community = {
      ...createCommunity({ ...COMMUNITY_PROFILE, ...profile }, { managerBusinessId, createdAt }),
      duesPlan,
      nextDuesPeriod: duesPlan?.firstPeriod ?? null,
    };
  }

  listAccounts() {
    return [...this.ledgers.values()].map((ledger) => ledger.account);
  }

  updateLedger(memberId, applyChange) {
    this.ledgers.set(memberId, applyChange(this.ledgers.get(memberId)));
  }

  updateAccount(memberId, changes) {
    this.updateLedger(memberId, (ledger) => ({
      ...ledger,
      account: { ...ledger.account, ...changes },
    }));
  }

  appointOfficer(memberId) {
    this.community.officerBusinessIds.push(this.ledgers.get(memberId).account.businessId);
  }

  addMember({ id, businessId = null, joinedAt = this.community.createdAt, isPending, ...profile }) {
    let account = createMemberAccount(
      { id, communityId: this.id, businessId, joinedAt },
      { ownerName: "", phone: null, isExempt: false, ...profile },
    );
    if (!isPending) {
      const memberNumber = ++this.sequences.lastMemberNumber;
      account = activateAccount(account, { memberNumber, joinedAt, timeZone });
    }
    this.ledgers.set(id, { account, bills: [], payments: [] });
  }

  addRun(terms, createdAt) {
    if (this.runs.some(({ id }) => id === terms.id)) return;
    this.runs.push(createBillingRun(terms, [], { staffName, createdAt }));
  }

  /** `paidIdrByPeriod` holds what the member had paid of each month's dues before using the app. */
  addOpeningHistory(memberId, paidIdrByPeriod) {
    const { duesPlan, createdAt } = this.community;
    const { account } = this.ledgers.get(memberId);
    const entries = Object.entries(paidIdrByPeriod).map(([period, paidIdr]) => {
      const terms = createDuesTerms(duesPlan, period);
      this.addRun(terms, createdAt);
      return { bill: createBill(terms, account, { staffName, createdAt }), paidIdr };
    });
    const { name: memberName, memberNumber } = account;
    const paymentFields = {
      id: `opening-${memberId}`,
      memberId,
      memberName,
      memberNumber,
      staffName,
      createdAt,
    };
    this.updateLedger(memberId, (ledger) => addOpeningHistory(ledger, entries, paymentFields));
  }

  issueBills(terms, memberIds, createdAt) {
    this.addRun(terms, createdAt);
    for (const memberId of memberIds) {
      this.updateLedger(memberId, (ledger) =>
        addBill(ledger, createBill(terms, ledger.account, { staffName, createdAt })),
      );
    }
  }

  issueNextDues(createdAt) {
    const { duesPlan, nextDuesPeriod: period } = this.community;
    const accounts = this.listAccounts().filter((account) => needsDuesBill(account, period));
    this.issueBills(
      createDuesTerms(duesPlan, period),
      accounts.map(({ id }) => id),
      createdAt,
    );
    Object.assign(this.community, advanceDuesSchedule(this.community, [period]));
  }

  /** Returns the payment's id. */
  addPayment(memberId, { amountIdr, method = "transfer", billIds, createdAt }) {
    const receiptNumber = ++this.sequences.lastReceiptNumber;
    const { name: memberName, memberNumber } = this.ledgers.get(memberId).account;
    const payment = {
      id: `receipt-${receiptNumber}`,
      receiptNumber,
      memberId,
      memberName,
      memberNumber,
      amountIdr,
      method,
      note: "",
      staffName,
      period: getBusinessMonth(createdAt, timeZone),
      createdAt,
    };
    this.updateLedger(memberId, (ledger) => addPayment(ledger, payment, billIds));
    return payment.id;
  }

  /** The proof is pending, unless `review` holds the fields of its acceptance or rejection. */
  addProof(memberId, { id, amountIdr, note = "", createdAt }, review) {
    const { account } = this.ledgers.get(memberId);
    const photoPath = getPhotoPath(`${this.path}/paymentProofs/${id}`, "photo");
    const proof = createPaymentProof(account, {
      id,
      amountIdr,
      note,
      photoPath,
      staffName: account.ownerName,
      createdAt,
    });
    this.proofs.push(review ? { ...proof, updatedByName: staffName, ...review } : proof);
    if (!review) this.updateAccount(memberId, addPendingProof(account, proof));
  }

  addCashEntry({ hasPhoto, ...fields }) {
    const id = `entry-${this.cashEntries.length + 1}`;
    const photoPath = hasPhoto ? getPhotoPath(`${this.path}/cashEntries/${id}`, "photo") : null;
    const date = getBusinessDate(fields.createdAt, timeZone);
    this.cashEntries.push(createCashEntry({ staffName, ...fields, id, date, photoPath }));
  }

  /** `isAttendingByMemberId` holds the responses to a meeting. */
  addAnnouncement({ createdAt, ...fields }, isAttendingByMemberId = {}) {
    const responses = Object.entries(isAttendingByMemberId).map(([memberId, isAttending]) => {
      const { account } = this.ledgers.get(memberId);
      return createMeetingResponse(account, {
        announcementId: fields.id,
        isAttending,
        staffName: account.ownerName,
      });
    });
    const announcement = createAnnouncement(
      { isPinned: false, meeting: null, ...fields },
      { staffName, createdAt },
    );
    this.announcements.push({ ...announcement, ...countResponses(responses) });
    this.meetingResponses.push(...responses);
  }

  /** The last announcement is unread for every active member but the manager. */
  createMembership(account) {
    const isRecipient =
      account.status === "active" && !isManagedBy(this.community, account.businessId);
    const unreadAnnouncements = isRecipient ? this.announcements.slice(-1) : [];
    return {
      ...toMembership(account, this.community),
      ...EMPTY_ANNOUNCEMENT_STATE,
      unreadAnnouncementIds: unreadAnnouncements.map(({ id }) => id),
    };
  }

  createRecordsByCollection() {
    const { id: communityId, joinCode, cashEntries } = this;
    const { managerBusinessId } = this.community;
    const accounts = this.listAccounts();
    const bills = [...this.ledgers.values()].flatMap((ledger) => ledger.bills);
    const payments = [...this.ledgers.values()].flatMap((ledger) => ledger.payments);
    const overview = accounts.reduce(
      (totals, account) => applyAccountChange(totals, null, account),
      {
        ...createOverview({ communityId, managerBusinessId, joinCode }),
        ...this.sequences,
        adminBusinessIds: listAdminBusinessIds(this.community),
      },
    );
    const duesCashBook = postPaymentChanges(EMPTY_CASH_BOOK, {
      previousPayments: [],
      payments,
      timeZone,
    });
    const duesCorrections = payments
      .filter((payment) => payment.isVoided)
      .map((payment) => createPaymentReversal(payment, timeZone))
      .filter(isPriorPeriodCorrection);
    return {
      overviews: [overview],
      members: accounts.map(toDirectoryEntry),
      memberAccounts: accounts.map(addIndexFields),
      announcements: this.announcements,
      meetingResponses: this.meetingResponses,
      billingRuns: this.runs.map((run) => ({
        ...run,
        ...summarizeBills(bills.filter((bill) => bill.runId === run.id)),
      })),
      bills,
      payments,
      paymentProofs: this.proofs,
      cashBook: [cashEntries.reduce(postCashEntry, duesCashBook)],
      cashEntries: [...cashEntries, ...duesCorrections],
    };
  }

  /** Returns every document as `[path, fields]`. */
  listDocuments() {
    const accounts = this.listAccounts();
    const recordDocuments = Object.entries(this.createRecordsByCollection()).flatMap(
      ([collectionName, records]) =>
        records.map(({ id, ...fields }) => [`${this.path}/${collectionName}/${id}`, fields]),
    );
    const membershipDocuments = accounts
      .filter((account) => account.businessId)
      .map((account) => [
        `businesses/${account.businessId}/memberships/${this.id}`,
        this.createMembership(account),
      ]);
    const codeDocuments = [{ id: null, joinCode: this.joinCode }, ...accounts]
      .filter(({ joinCode }) => joinCode)
      .map(({ id, joinCode }) => [`joinCodes/${joinCode}`, { communityId: this.id, memberId: id }]);
    const photoDocuments = [...this.proofs, ...this.cashEntries]
      .filter(({ photoPath }) => photoPath)
      .flatMap(({ photoPath, createdAt }) =>
        [photoPath, getThumbnailPath(photoPath)].map((path) => [
          path,
          { base64: TRANSFER_PHOTO_BASE64, takenAt: createdAt },
        ]),
      );
    return [
      [this.path, this.community],
      ...recordDocuments,
      ...membershipDocuments,
      ...codeDocuments,
      ...photoDocuments,
    ];
  }
}
