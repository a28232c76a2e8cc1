import { sumBy } from "../collections.js";
import { getBillBalance, isBillOpen, sortOldestFirst, toBillLabel } from "./bill.js";

function toBillAmounts({ id, dueDate, amountIdr, paidIdr, isVoided }) {
  return { id, dueDate, amountIdr, paidIdr, isVoided };
}

function toOpenBill(bill) {
  return { ...toBillLabel(bill), ...toBillAmounts(bill) };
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
    .filter((bill) => bill.kind === "dues" && !bill.isDuplicate)
    .map((bill) => [bill.period, toBillAmounts(bill)]);
  const oneOffBills = [
    ...omitLoaded(account.oneOffBills, bills),
    ...bills.filter((bill) => bill.kind === "oneOff" && !bill.isVoided).map(({ id }) => ({ id })),
  ];

  return {
    ...account,
    openBills,
    credits,
    oneOffBills,
    duesByPeriod: { ...account.duesByPeriod, ...Object.fromEntries(duesEntries) },
    balanceIdr: sumBy(openBills, getBillBalance),
    creditIdr: sumBy(credits, (credit) => credit.creditIdr),
    oldestDueDate: openBills.map((bill) => bill.dueDate).sort()[0] ?? null,
  };
}
