// Messages to members are in Indonesian, whatever the sender's screen language.
import { formatAccessCode } from "../accessCode.js";
import { sumBy } from "../collections.js";
import { formatDate, formatPeriod } from "../dateFormat.js";
import { formatRupiah, formatSignedRupiah } from "../money.js";
import { fillTemplate } from "../text.js";
import { formatBillTitle, getBillBalance } from "./bill.js";
import { projectOpenBills } from "./paymentProof.js";

export const REMINDER_PLACEHOLDERS = ["nama", "komunitas", "rincian", "total", "rekening"];

export const DEFAULT_REMINDER_TEMPLATE = [
  "Halo {nama}, kami dari {komunitas} mengingatkan tagihan berikut:",
  "{rincian}",
  "Total {total}. Pembayaran bisa lewat {rekening}. Terima kasih.",
].join("\n\n");

function formatPaymentDestination({ bankName, bankAccountNumber, bankAccountHolder }) {
  return bankName ? `${bankName} ${bankAccountNumber} a.n. ${bankAccountHolder}` : "pengurus";
}

/** Omits the amounts that the member's pending proofs cover. */
export function createReminderMessage(community, account) {
  const bills = projectOpenBills(account);
  const billLines = bills.map(
    (bill) => `- ${formatBillTitle(bill)}: ${formatRupiah(getBillBalance(bill))}`,
  );
  return fillTemplate(community.reminderTemplate, {
    nama: account.name,
    komunitas: community.name,
    rincian: billLines.join("\n"),
    total: formatRupiah(sumBy(bills, getBillBalance)),
    rekening: formatPaymentDestination(community),
  });
}

/** `memberName` is null for the shared code. */
export function createInvitationMessage(community, { joinCode, memberName }) {
  const invitation =
    `Mari bergabung dengan ${community.name} di aplikasi Lipat. Buka tab Komunitas, ` +
    `pilih "Gabung dengan kode", lalu ketik ${formatAccessCode(joinCode)}.`;
  return memberName
    ? `Undangan khusus untuk ${memberName}. Mohon tidak diteruskan.\n\n${invitation}`
    : invitation;
}

export function createAnnouncementMessage({ name, timeZone }, { title, text, meeting, staffName }) {
  const formatStart = (style) => formatDate(meeting.startsAt, style, { timeZone, language: "id" });
  const meetingDetails =
    meeting &&
    [
      `Hari: ${formatStart("weekdayDate")} ${formatStart("year")}`,
      `Pukul: ${formatStart("time")} ${timeZone}`,
      `Tempat: ${meeting.location}`,
    ].join("\n");
  return [`*${title}*`, text, meetingDetails, `${staffName}\nPengurus ${name}`]
    .filter(Boolean)
    .join("\n\n");
}

/** The recap names no member. `duesRun` is null when `period` has no dues. */
export function createRecapMessage({ community, period, duesRun, statement }) {
  const duesLines = duesRun?.billCount
    ? [
        `Iuran lunas: ${duesRun.paidCount} dari ${duesRun.billCount} anggota`,
        `Terkumpul: ${formatRupiah(duesRun.collectedIdr)} dari ${formatRupiah(duesRun.billedIdr)}`,
        "",
      ]
    : [];
  const correctionLines =
    statement.correctionIdr === 0
      ? []
      : [`Koreksi bulan sebelumnya: ${formatSignedRupiah(statement.correctionIdr)}`];
  return [
    `*Laporan ${community.name}*`,
    formatPeriod(period, "monthYear", "id"),
    "",
    ...duesLines,
    `Saldo awal: ${formatRupiah(statement.openingIdr)}`,
    `Iuran masuk: ${formatRupiah(statement.duesIdr)}`,
    `Pemasukan lain: ${formatRupiah(statement.incomeIdr)}`,
    `Pengeluaran: ${formatRupiah(statement.expenseIdr)}`,
    ...correctionLines,
    `*Saldo akhir: ${formatRupiah(statement.closingIdr)}*`,
    "",
    `Pembayaran iuran lewat ${formatPaymentDestination(community)}.`,
  ].join("\n");
}
