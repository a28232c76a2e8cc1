// An opening balance is one that a customer held before Lipat. It has no payment, so it is neither
// revenue nor sales, and enters no session.
import { assertPositiveRupiah } from "../money.js";
import { assertQuantity } from "../quantity.js";
import { createCustomerPackage } from "./customerPackage.js";
import { planLedgerEntries } from "./ledger.js";
import { describeVoid } from "./planSaleVoid.js";

function describeOpening({ branch, customer }, opening, at) {
  const { id, depositIdr, bonusIdr = 0, terms, validThrough = null } = opening;
  const change = { id, kind: "opening", branchId: branch.id };
  if (!terms) {
    assertPositiveRupiah(depositIdr);
    return { ...change, depositDeltaIdr: depositIdr, bonusDeltaIdr: bonusIdr };
  }
  assertQuantity(terms.qty, terms.unit);
  const customerPackage = createCustomerPackage({ id, customer, branch, terms, validThrough, at });
  return { ...change, customerPackage };
}

/**
 * `records` is `{ business, staff, branch, customer }`. Each of `openings` is a deposit,
 * `{ id, depositIdr, bonusIdr }`, of which the bonus is a part, or a package,
 * `{ id, terms: { name, unit, serviceIds, qty, priceIdr }, validThrough }`, where `priceIdr` is the
 * value that reports give `qty`. Returns the plan of `planLedgerEntries`.
 */
export function planOpeningBalances(records, openings, at) {
  const changes = openings.map((opening) => describeOpening(records, opening, at));
  return planLedgerEntries(records, changes, at);
}

/**
 * Takes back the opening `entry`, for which `isEntryUnspent` must hold. `records` is
 * `{ business, staff, customer, customerPackages, entry }`.
 */
export function planOpeningVoid(records, { reason }, at) {
  return planLedgerEntries(records, [describeVoid(records, reason)], at);
}
