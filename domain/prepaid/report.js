import { SERVICE_UNITS } from "../quantity.js";
import { sumTotals } from "../reports/totals.js";

function listQuantities(qtyHundredths = {}) {
  return SERVICE_UNITS.filter((unit) => qtyHundredths[unit]).map((unit) => ({
    unit,
    qty: qtyHundredths[unit] / 100,
  }));
}

function createDepositRow(id, amountIdr = 0) {
  return { id, amountIdr, quantities: [] };
}

function createPackageRow(id, { packageValueIdr = 0, qtyHundredths } = {}) {
  return { id, amountIdr: packageValueIdr, quantities: listQuantities(qtyHundredths) };
}

/**
 * Returns a period's nonzero changes to what the business owes, as `{ id, amountIdr, quantities }`.
 * The argument is the `prepaid` part of the period's totals. A quantity's amount is its share of
 * its package's price.
 */
export function listPrepaidMovements(totals = {}) {
  const { opening, topUp, packageSale, use, payout, expiry, adjustment } = totals;
  const { depositIdr = 0, bonusIdr = 0 } = topUp ?? {};
  return [
    createDepositRow("depositOpening", opening?.depositIdr),
    createDepositRow("topUp", depositIdr - bonusIdr),
    createDepositRow("bonus", bonusIdr),
    createDepositRow("depositUse", use?.depositIdr),
    createDepositRow("payout", payout?.depositIdr),
    createDepositRow("depositAdjustment", adjustment?.depositIdr),
    createPackageRow("packageOpening", opening),
    createPackageRow("packageSale", packageSale),
    createPackageRow("packageUse", use),
    createPackageRow("expiry", expiry),
    createPackageRow("packageAdjustment", adjustment),
  ].filter(({ amountIdr, quantities }) => amountIdr !== 0 || quantities.length > 0);
}

/** Returns what the business owes, in rows of the same shape, from all "prepaid" `summaries`. */
export function listLiabilities(summaries) {
  const totals = sumTotals(summaries.map((summary) => summary.totals));
  const { depositIdr = 0, bonusIdr = 0 } = totals;
  return [
    createDepositRow("owedDeposit", depositIdr - bonusIdr),
    createDepositRow("owedBonus", bonusIdr),
    createPackageRow("owedPackages", totals),
  ];
}
