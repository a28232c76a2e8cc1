import { getBusinessDate } from "../businessDate.js";
import { calculateExpectedCash } from "../cash/cashSession.js";
import { sumBy } from "../collections.js";
import { formatSignedRupiah } from "../money.js";
import { PAYMENT_METHODS } from "../payments/payment.js";
import { createSessionEntryBlocks } from "../prepaid/receipts.js";
import {
  createAmountRow,
  createDateRow,
  createReceipt,
  createRow,
  createText,
  DIVIDER,
} from "./blocks.js";
import { PAYMENT_METHOD_LABELS } from "./paymentLabels.js";

const HEADING = { variant: "strong", align: "left" };

function createRevenueBlocks({ paymentTotalsIdr, paymentCounts }) {
  const revenueIdr = sumBy(PAYMENT_METHODS, (method) => paymentTotalsIdr[method]);
  return [
    createText("Uang masuk", HEADING),
    ...PAYMENT_METHODS.map((method) =>
      createAmountRow(
        `${PAYMENT_METHOD_LABELS[method]} (${paymentCounts[method]})`,
        paymentTotalsIdr[method],
      ),
    ),
    createAmountRow("Total", revenueIdr, { isTotal: true }),
  ];
}

function createExpectedCashBlocks(cashSession) {
  const { openingIdr, paymentTotalsIdr, expensesIdr, expenseCount, movementsIdr } = cashSession;
  return [
    createText("Uang di laci", HEADING),
    createAmountRow("Modal awal", openingIdr),
    createRow("Pembayaran tunai", formatSignedRupiah(paymentTotalsIdr.cash)),
    createAmountRow(`Pengeluaran (${expenseCount})`, -expensesIdr),
    movementsIdr !== 0 && createRow("Kas masuk/keluar", formatSignedRupiah(movementsIdr)),
    createAmountRow("Seharusnya", calculateExpectedCash(cashSession), { isTotal: true }),
  ];
}

function createClosingBlocks({ closingCountIdr, remainderIdr, varianceIdr, closingNote }) {
  const tone = varianceIdr === 0 ? "success" : "danger";
  return [
    createAmountRow("Hasil hitung", closingCountIdr),
    createRow("Selisih", formatSignedRupiah(varianceIdr), { isTotal: true, tone }),
    remainderIdr !== null && createAmountRow("Ditinggal di laci", remainderIdr),
    remainderIdr !== null && createAmountRow("Disetor", closingCountIdr - remainderIdr),
    closingNote && createText(`Catatan: ${closingNote}`, { align: "left" }),
  ];
}

export function createSessionReport({ business, branch, cashSession, prepaidEntries = [] }) {
  const { status, staffId, staffName, openedAt, closedAt, closedById, closedByName } = cashSession;
  const isClosed = status === "closed";
  const businessDate = getBusinessDate(openedAt, branch.timeZone);
  return createReceipt(`Laporan kasir ${branch.codePrefix} ${businessDate}`, [
    createText(business.name, { variant: "title" }),
    createText(branch.name),
    createText(isClosed ? "LAPORAN TUTUP KASIR" : "LAPORAN SEMENTARA", { variant: "strong" }),
    DIVIDER,
    createRow("Kasir", staffName),
    createDateRow("Dibuka", openedAt, branch.timeZone),
    isClosed && createDateRow("Ditutup", closedAt, branch.timeZone),
    isClosed && closedById !== staffId && createRow("Ditutup oleh", closedByName),
    DIVIDER,
    ...createRevenueBlocks(cashSession),
    ...createSessionEntryBlocks(prepaidEntries),
    DIVIDER,
    ...createExpectedCashBlocks(cashSession),
    ...(isClosed ? createClosingBlocks(cashSession) : []),
  ]);
}
