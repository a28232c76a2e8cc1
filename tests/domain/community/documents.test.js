import { COMMUNITY_PROFILE } from "../../../dev/demoData/CommunityBuilder.js";
import { spellRupiah } from "../../../domain/community/amountInWords.js";
import { createDuesReceipt } from "../../../domain/community/duesReceipt.js";
import {
  createAnnouncementMessage,
  createInvitationMessage,
  createRecapMessage,
  createReminderMessage,
} from "../../../domain/community/messages.js";
import { addPendingProof, createPaymentProof } from "../../../domain/community/paymentProof.js";
import { addDuesBill, addNextPayment, createTwoBillLedger } from "./ledgerFixtures.js";

const ledger = addNextPayment(createTwoBillLedger(), 20000);

function renderReceipt(fields) {
  const stamp = {
    memberName: "Kenanga",
    memberNumber: 17,
    staffName: "Dewi",
    createdAt: new Date("2027-01-31T17:30:00Z"),
  };
  const payment = { ...ledger.payments[0], ...stamp, method: "cash", note: "", ...fields };
  return String(createDuesReceipt(COMMUNITY_PROFILE, payment).html);
}

test.each([
  [11, "sebelas rupiah"],
  [1500, "seribu lima ratus rupiah"],
  [15000, "lima belas ribu rupiah"],
  [110000, "seratus sepuluh ribu rupiah"],
  [1021000, "satu juta dua puluh satu ribu rupiah"],
  [1000000000, "satu miliar rupiah"],
])("spells %d as %s", (amountIdr, expectedText) => {
  expect(spellRupiah(amountIdr)).toBe(expectedText);
});

test("a receipt keeps a member's name as text", () => {
  expect(renderReceipt({ memberName: "<b>Kenanga</b>" })).toContain(
    "&lt;b&gt;Kenanga&lt;/b&gt; (anggota 017)",
  );
});

test("a receipt is dated in the community's time zone", () => {
  expect(renderReceipt()).toContain("Jakarta Selatan, 1 Februari 2027");
});

test("the receipt of a voided payment says so", () => {
  expect(renderReceipt({ isVoided: true, voidReason: "Ganda" })).toContain("DIBATALKAN: Ganda");
});

test("a reminder lists what is left on each bill", () => {
  const community = {
    ...COMMUNITY_PROFILE,
    reminderTemplate: "{nama}\n{rincian}\n{total} ke {rekening}",
  };

  expect(createReminderMessage(community, ledger.account).split("\n")).toEqual([
    "Kenanga Laundry",
    "- Iuran Januari 2027: Rp30.000",
    "- Iuran Februari 2027: Rp50.000",
    "Rp80.000 ke BCA 0000123456 a.n. Dewi Anggraini",
  ]);
});

test("a recap lists the corrections that its closing balance includes", () => {
  const statement = {
    openingIdr: 80000,
    duesIdr: 0,
    incomeIdr: 0,
    expenseIdr: 0,
    correctionIdr: -50000,
    closingIdr: 30000,
  };

  expect(
    createRecapMessage({
      community: COMMUNITY_PROFILE,
      period: "2027-01",
      duesRun: null,
      statement,
    }),
  ).toContain("Koreksi bulan sebelumnya: −Rp50.000\n*Saldo akhir: Rp30.000*");
});

test("a reminder for Rp205.000 with Rp155.000 under review asks for Rp50.000", () => {
  const { account } = addDuesBill(createTwoBillLedger(), "2027-03", 105000);
  const proof = createPaymentProof(account, { id: "proof", amountIdr: 155000 });
  const community = { ...COMMUNITY_PROFILE, reminderTemplate: "{rincian}\n{total}" };

  expect(createReminderMessage(community, addPendingProof(account, proof))).toBe(
    "- Iuran Maret 2027: Rp50.000\nRp50.000",
  );
});

test("a personal invitation names its member", () => {
  expect(
    createInvitationMessage(COMMUNITY_PROFILE, {
      joinCode: "DAHY2345",
      memberName: "Dahlia Kiloan",
    }),
  ).toMatch(/^Undangan khusus untuk Dahlia Kiloan\..*DAHY-2345/s);
});

test("a meeting's message gives its time in the community's time zone", () => {
  const meeting = { startsAt: new Date("2027-01-23T03:00:00Z"), location: "Aula Tebet" };

  expect(
    createAnnouncementMessage(COMMUNITY_PROFILE, {
      title: "Rapat",
      text: "Agenda",
      meeting,
      staffName: "Dewi",
    }),
  ).toContain("Hari: Sabtu, 23 Januari 2027\nPukul: 10.00 WIB\nTempat: Aula Tebet");
});
