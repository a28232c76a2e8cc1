// Exports are in Indonesian, like receipts: the whole community reads them.
import { getBillBalance } from "./bill.js";
import { listCashBookPeriods } from "./cashBook.js";
import { wasAdmitted } from "./memberAccount.js";
import { getArrears } from "./memberStanding.js";

const STATUS_NAMES = {
  pending: "Menunggu",
  active: "Aktif",
  left: "Keluar",
  removed: "Dikeluarkan",
};
const KIND_NAMES = {
  opening: "Saldo awal",
  dues: "Iuran",
  income: "Pemasukan lain",
  expense: "Pengeluaran",
};

function listDuesCells(dues) {
  return dues && !dues.isVoided ? [dues.paidIdr, getBillBalance(dues)] : ["", ""];
}

/** Returns a row for each admitted member, with the paid and the open amount of each period. */
export function createMatrixRows(accounts, today) {
  const periods = [
    ...new Set(accounts.flatMap((account) => Object.keys(account.duesByPeriod))),
  ].sort();
  const periodHeaders = periods.flatMap((period) => [`${period} dibayar`, `${period} sisa`]);
  const rows = accounts
    .filter(wasAdmitted)
    .map((account) => [
      account.memberNumber,
      account.name,
      STATUS_NAMES[account.status],
      ...periods.flatMap((period) => listDuesCells(account.duesByPeriod[period])),
      account.balanceIdr,
      getArrears(account, today).amountIdr,
      account.creditIdr,
    ]);
  const header = [
    "No.",
    "Anggota",
    "Status",
    ...periodHeaders,
    "Sisa tagihan",
    "Tunggakan",
    "Saldo",
  ];
  return [header, ...rows];
}

function describeLine({ kind, description, originalPeriod, reversalReason }) {
  if (!originalPeriod) return description;
  const detail =
    kind === "dues" ? "transaksi iuran dibatalkan" : `${description} (${reversalReason})`;
  return `Koreksi ${originalPeriod}: ${detail}`;
}

/** Returns `entries`, which are in date order, with each month's dues and a running balance. */
export function createCashBookRows(cashBook, entries) {
  const lines = listCashBookPeriods(cashBook).flatMap((period) => {
    const monthEntries = entries.filter((entry) => entry.period === period);
    const amountIdr = cashBook.months[period].dues;
    return [
      ...monthEntries.filter((entry) => entry.kind === "opening"),
      { kind: "dues", date: period, description: "Iuran dan tagihan anggota", amountIdr },
      ...monthEntries.filter((entry) => entry.kind !== "opening"),
    ].filter((line) => line.amountIdr !== 0);
  });
  let balanceIdr = 0;
  const rows = lines.map((line) => {
    balanceIdr += line.amountIdr;
    return [line.date, KIND_NAMES[line.kind], describeLine(line), line.amountIdr, balanceIdr];
  });
  return [["Tanggal", "Jenis", "Keterangan", "Jumlah", "Saldo"], ...rows];
}
