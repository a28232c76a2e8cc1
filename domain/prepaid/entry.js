// A ledger entry changes a package when it has a `packageChange`, and the deposit otherwise. Its
// `kind` is topUp, packageSale, opening, void, use, return, payout, adjustment, extension or expiry.
import { sumPayments } from "../payments/payment.js";
import { getBalances, getPaidDeposit } from "./balances.js";

export const SALE_KINDS = ["topUp", "packageSale"];

/** Returns the kind of `entry`, or of the entry that it voids. */
export function getOriginalKind({ kind, voidedKind }) {
  return voidedKind ?? kind;
}

/** Whether the customer still holds all that the sale or opening `entry` gave. */
export function isEntryUnspent(entry, { customer, customerPackage }) {
  if (entry.packageChange) {
    return customerPackage.usedQty === 0 && customerPackage.remainingQty === customerPackage.qty;
  }
  const balances = getBalances(customer);
  const paidIdr = entry.depositDeltaIdr - entry.bonusDeltaIdr;
  return getPaidDeposit(balances) >= paidIdr && balances.bonusIdr >= entry.bonusDeltaIdr;
}

/** Returns the result of a save that commits `entry`. */
export function toEntryResult({ id, code, payments }) {
  return { entryId: id, code, ...sumPayments(payments) };
}

/** Every save that changes a customer's balances without an order shares this scope. */
export function getPrepaidScope(customerId) {
  return `prepaid/${customerId}`;
}
