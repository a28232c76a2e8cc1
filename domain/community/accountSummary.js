import { sumBy } from "../collections.js";
import { getBillBalance, isBillOpen, sortOldestFirst, toBillLabel } from "./bill.js";

function toBillAmounts({ dueDate, amountIdr, paidIdr, isVoided }) {
  return { dueDate, amountIdr, paidIdr, isVoided };
}

function toOpenBill(bill) {
  return { id: bill.id, ...toBillLabel(bill), ...toBillAmounts(bill) };
}

function omitLoaded(summaries, loadedRecords) {
  return summaries.filter(({ id }) => !loadedRecords.some((record) => record.id === id));
}

/**
 * Returns `account` with its summaries of `bills` and `payments` replaced. The summaries let one
 * document serve a matrix row, a reminder and an allocation preview.
 */
export function summarizeLedger({ account, bills, payments }) {
  const openBills = sortOldestFirst([
    ...omitLoaded(account.openBills, bills),
    ...bills.filter(isBillOpen).map(toOpenBill),
  ]);
  const credits = [
    ...omitLoaded(account.credits, payments),
    ...payments
      .filter((payment) => payment.creditIdr > 0)
      .map(({ id, creditIdr }) => ({ id, creditIdr })),
  ];
  const duesEntries = bills
    .filter((bill) => bill.kind === "dues")
    .map((bill) => [bill.period, toBillAmounts(bill)]);

  return {
    ...account,
    openBills,
    credits,
    duesByPeriod: { ...account.duesByPeriod, ...Object.fromEntries(duesEntries) },
    balanceIdr: sumBy(openBills, getBillBalance),
    creditIdr: sumBy(credits, (credit) => credit.creditIdr),
    oldestDueDate: openBills[0]?.dueDate ?? null,
  };
}
