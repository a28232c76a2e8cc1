import {
  getBusinessDate,
  getBusinessMonth,
  getPeriodRange,
  shiftPeriod,
} from "../../domain/businessDate.js";
import { createOneOffTerms } from "../../domain/community/billingRun.js";
import { createReversal } from "../../domain/community/cashBook.js";
import { listPeriods } from "../../domain/community/duesPlan.js";
import { voidLedgerBill, voidLedgerPayment } from "../../domain/community/ledger.js";
import { addMemberEvent } from "../../domain/community/memberAccount.js";
import { addAnnouncements } from "./communityAnnouncements.js";
import { COMMUNITY_PROFILE, CommunityBuilder } from "./CommunityBuilder.js";
import { DEMO_APPLICANTS, DEMO_MEMBERS } from "./communityMembers.js";
import { addTime, writeDocuments } from "./support.js";

const MONTH_COUNT = 6;
const MANAGER_NAME = COMMUNITY_PROFILE.bankAccountHolder;
// The amount that the proof's photo shows.
const PROOF_AMOUNT_IDR = 100_000;
// The index of the first month in which a member pays nothing by themselves.
const FIRST_UNPAID_MONTH_INDEXES = {
  cemara: 2,
  soka: 2,
  kenanga: 4,
  teratai: 4,
  alamanda: 4,
  bougenville: 4,
  ...Object.fromEntries(
    ["amanah", "bening", "dahlia", "embun", "kilau", "nusa", "segar", "tulip"].map((id) => [id, 5]),
  ),
};

/** Returns `getTime(fraction)`, an instant in the part of `period` that has elapsed by `now`. */
function createMonthClock(period, now) {
  const { start, end } = getPeriodRange(period, "WIB");
  return (fraction) => addTime(start, (Math.min(end, now) - start) * fraction);
}

function issueOneOffBill(builder, { memberIds, createdAt, ...fields }) {
  const dueDate = shiftPeriod(getBusinessDate(createdAt, "WIB"), 21);
  const terms = createOneOffTerms({ ...fields, dueDate }, getBusinessMonth(createdAt, "WIB"));
  builder.issueBills(terms, memberIds, createdAt);
}

function collectDues(builder, monthIndex, getTime) {
  const payers = builder
    .listAccounts()
    .filter(
      ({ id, balanceIdr }) =>
        balanceIdr > 0 && monthIndex < (FIRST_UNPAID_MONTH_INDEXES[id] ?? MONTH_COUNT),
    );
  payers.forEach(({ id, balanceIdr }, index) => {
    const createdAt = getTime(0.02 + (0.28 * index) / payers.length);
    builder.addPayment(id, {
      amountIdr: balanceIdr,
      method: index % 4 === 0 ? "cash" : "transfer",
      createdAt,
    });
  });
}

function addOpeningBalance(builder, getTime) {
  builder.addOpeningHistory("akasia", {
    [shiftPeriod(builder.community.createdPeriod, -1)]: 50_000,
  });
  builder.addCashEntry({
    kind: "opening",
    amountIdr: 1_250_000,
    description: "Pindahan dari buku kas",
    createdAt: getTime(0),
  });
}

function addDuplicatePayment(builder, getTime) {
  builder.addPayment("kenanga", { amountIdr: 50_000, createdAt: getTime(0.5) });
}

function voidDuplicatePayment(builder, getTime) {
  builder.updateLedger("kenanga", (ledger) =>
    voidLedgerPayment(ledger, ledger.payments.at(-1).id, {
      voidReason: "Tercatat dua kali",
      voidedByName: MANAGER_NAME,
      voidedAt: getTime(0.5),
    }),
  );
}

function endMemberships(builder) {
  builder.updateAccount("soka", { status: "left" });
  builder.updateAccount("palem", { status: "removed", wasRemoved: true });
}

function addCredits(builder, getTime) {
  const createdAt = getTime(0.5);
  builder.addPayment("anggrek", { amountIdr: 300_000, createdAt });
  builder.updateLedger("asoka", (ledger) =>
    voidLedgerBill(ledger, ledger.bills.at(-1).id, {
      voidReason: "Toko tutup karena banjir",
      voidedByName: MANAGER_NAME,
      voidedAt: createdAt,
    }),
  );
}

function addMeetup(builder, getTime) {
  const memberIds = ["melati", "kenanga", "dahlia", "akasia", "berkah", "mawar", "sakura"];
  const amountIdr = PROOF_AMOUNT_IDR;
  issueOneOffBill(builder, {
    requestId: "meetup",
    title: "Kopdar dan pelatihan",
    amountIdr,
    memberIds,
    createdAt: getTime(0.31),
  });
  const createdAt = getTime(0.5);
  for (const memberId of memberIds) {
    const billIds = [builder.ledgers.get(memberId).bills.at(-1).id];
    const paymentId = builder.addPayment(memberId, { amountIdr, billIds, createdAt });
    const review = { status: "accepted", billIds, paymentId, acceptedIdr: amountIdr };
    builder.addProof(memberId, { id: `meetup-${memberId}`, amountIdr, createdAt }, review);
  }
  builder.addPayment("teratai", { amountIdr: 30_000, method: "cash", createdAt: getTime(0.6) });
  builder.addCashEntry({
    kind: "expense",
    amountIdr: 2_400_000,
    description: "Sewa aula kopdar",
    createdAt: getTime(0.7),
  });
}

function addPendingItems(builder, getTime) {
  const amountIdr = PROOF_AMOUNT_IDR;
  const rejection = {
    status: "rejected",
    reason: "Dana belum masuk ke rekening",
    updatedAt: getTime(0.6),
  };
  builder.addProof("cemara", { id: "proof-cemara", amountIdr, createdAt: getTime(0.5) }, rejection);
  builder.updateAccount("cemara", { lastRemindedAt: getTime(0.4) });
  ["kenanga", "alamanda", "bougenville"].forEach((memberId, index) => {
    const createdAt = getTime(0.9 + index * 0.04);
    builder.addProof(memberId, {
      id: `proof-${memberId}`,
      amountIdr,
      note: "Iuran dua bulan",
      createdAt,
    });
  });
  issueOneOffBill(builder, {
    requestId: "uniform",
    title: "Kaus seragam",
    amountIdr: 75_000,
    memberIds: ["kenanga", "dahlia", "anggrek"],
    createdAt: getTime(0.99),
  });
  for (const applicant of DEMO_APPLICANTS) {
    builder.addMember({ ...applicant, isPending: true, joinedAt: getTime(0.95) });
  }
}

function addRecentCashEntries(builder, getTime) {
  builder.addCashEntry({
    kind: "income",
    amountIdr: 500_000,
    description: "Sponsor pemasok deterjen",
    createdAt: getTime(0.4),
  });
  builder.addCashEntry({
    kind: "expense",
    amountIdr: 100_000,
    description: "Cetak spanduk",
    hasPhoto: true,
    createdAt: getTime(0.9),
  });
  builder.addCashEntry({
    kind: "expense",
    amountIdr: 60_000,
    description: "Materai",
    createdAt: getTime(0.6),
  });
  builder.cashEntries.push(
    createReversal(builder.cashEntries.at(-1), {
      reason: "Dibayar sponsor",
      staffName: MANAGER_NAME,
      createdAt: getTime(0.61),
      timeZone: "WIB",
    }),
  );
}

function appointOfficers(builder) {
  builder.appointOfficer("anggrek");
  builder.appointOfficer("berkah");
}

/** Adds an applicant who matches a member, a member who is recorded twice, and a later joiner. */
function addMembersToResolve(builder, getTime) {
  const joinedAt = getTime(0.9);
  const { ownerName, phone } = builder.ledgers.get("dahlia").account;
  builder.addMember({
    id: "dahlia-applicant",
    businessId: "demo-dahlia",
    name: "Laundry Dahlia",
    ownerName,
    phone,
    isPending: true,
    joinedAt,
  });
  builder.updateAccount("dahlia-applicant", {
    linkCandidates: [{ memberId: "dahlia", reason: "phone" }],
  });
  for (const member of [
    { id: "teratai-duplicate", name: "Teratai Bu Wati" },
    { id: "kasturi", name: "Kasturi Laundry" },
  ]) {
    builder.addMember({ ...member, joinedAt });
    const { account } = builder.ledgers.get(member.id);
    builder.updateAccount(
      member.id,
      addMemberEvent(account, { kind: "added", staffName: MANAGER_NAME, at: joinedAt }),
    );
  }
}

// What happens in each month, after its dues have been issued and collected.
const MONTH_EVENTS = [
  [addOpeningBalance, appointOfficers],
  [addDuplicatePayment],
  [voidDuplicatePayment, endMemberships],
  [addCredits],
  [addMeetup],
  [addPendingItems, addRecentCashEntries, addMembersToResolve, addAnnouncements],
];

export async function seedCommunity({ now }) {
  const currentPeriod = getBusinessMonth(now, "WIB");
  const firstPeriod = shiftPeriod(currentPeriod, 1 - MONTH_COUNT);
  const builder = new CommunityBuilder({
    id: "jaksel",
    managerBusinessId: "melati",
    joinCode: "JAKS2345",
    requiresApproval: true,
    duesPlan: { amountIdr: 50_000, dueDay: 10, firstPeriod },
    createdAt: getPeriodRange(firstPeriod, "WIB").start,
  });

  listPeriods(firstPeriod, currentPeriod).forEach((period, monthIndex) => {
    const getTime = createMonthClock(period, now);
    for (const { joinMonthIndex, ...member } of DEMO_MEMBERS) {
      if (joinMonthIndex === monthIndex) builder.addMember({ ...member, joinedAt: getTime(0) });
    }
    builder.issueNextDues(getTime(0));
    collectDues(builder, monthIndex, getTime);
    builder.addCashEntry({
      kind: "expense",
      amountIdr: 600_000,
      description: "Konsumsi pertemuan bulanan",
      createdAt: getTime(0.8),
    });
    for (const addEvent of MONTH_EVENTS[monthIndex]) addEvent(builder, getTime);
  });
  await writeDocuments(builder.listDocuments());
}
