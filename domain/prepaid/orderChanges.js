// The ledger changes that follow from an order's revision. `order.prepaid` is null, or holds what the
// deposit has paid of the order, and the customer's balances after the order last changed them.
import { addQuantities } from "../quantity.js";
import {
  assertSufficientDeposit,
  getBalances,
  getPaidDeposit,
  listValidPackages,
} from "./balances.js";
import { expireQuantity, isExpired } from "./customerPackage.js";
import { getUsedQty, listPackageUses } from "./packageUse.js";

/** Returns `{ depositPaidIdr, bonusPaidIdr }`. The second is the bonus within the first. */
export function getDepositPaid(order) {
  const { depositPaidIdr = 0, bonusPaidIdr = 0 } = order?.prepaid ?? {};
  return { depositPaidIdr, bonusPaidIdr };
}

export function hasDeposit({ depositPaidIdr, remainingDepositIdr }) {
  return depositPaidIdr > 0 || remainingDepositIdr > 0;
}

/** Returns the value of `order.prepaid`, for staff and receipts that do not read the customer. */
export function createOrderPrepaid({ customer, lines, depositPaid, at }) {
  const validPackages = listValidPackages(customer, at).map(
    ({ id, name, unit, remainingQty, validThrough }) => ({
      id,
      name,
      unit,
      remainingQty,
      validThrough,
    }),
  );
  const usedUpPackages = listPackageUses(lines)
    .filter((use) => !validPackages.some(({ id }) => id === use.customerPackageId))
    .map(({ customerPackageId: id, name, unit }) => ({
      id,
      name,
      unit,
      remainingQty: 0,
      validThrough: null,
    }));
  const remainingDepositIdr = getBalances(customer).depositIdr;
  const packages = [...usedUpPackages, ...validPackages];
  const prepaid = { ...depositPaid, remainingDepositIdr, packages };
  return hasDeposit(prepaid) || packages.length > 0 ? prepaid : null;
}

/**
 * Returns the change for paying `amountIdr` from the deposit, or for a return when it is negative.
 * The bonus is spent last and returned first, so that it never becomes money that can be paid out.
 */
export function describeDepositChange(customer, previousOrder, amountIdr) {
  if (amountIdr < 0) {
    const bonusDeltaIdr = Math.min(-amountIdr, getDepositPaid(previousOrder).bonusPaidIdr);
    return { kind: "return", depositDeltaIdr: -amountIdr, bonusDeltaIdr };
  }
  const balances = getBalances(customer);
  assertSufficientDeposit(balances, amountIdr);
  const bonusDeltaIdr = Math.min(getPaidDeposit(balances) - amountIdr, 0);
  return { kind: "use", depositDeltaIdr: -amountIdr, bonusDeltaIdr };
}

/**
 * Returns the changes for using `qty` more of a package, or less when it is negative. An expired
 * package keeps no remainder: it takes the quantity from its expired part, or returns it there.
 */
export function describePackageChanges(customerPackages, { customerPackageId, qty }, at) {
  const changes = [];
  let customerPackage = customerPackages.find(({ id }) => id === customerPackageId);
  function addChange(kind, nextPackage) {
    customerPackage = nextPackage;
    changes.push({ kind, customerPackage });
  }

  const missingQty = addQuantities(qty, -customerPackage.remainingQty);
  if (missingQty > 0) addChange("expiry", expireQuantity(customerPackage, -missingQty));
  addChange(qty > 0 ? "use" : "return", {
    ...customerPackage,
    remainingQty: addQuantities(customerPackage.remainingQty, -qty),
    usedQty: addQuantities(customerPackage.usedQty, qty),
  });
  if (customerPackage.remainingQty > 0 && isExpired(customerPackage, at)) {
    addChange("expiry", expireQuantity(customerPackage, customerPackage.remainingQty));
  }
  return changes;
}

/** Returns `{ customerPackageId, qty }` for each package of which `lines` use `qty` more than before. */
export function listUseDeltas(previousLines, lines) {
  return listPackageUses([...previousLines, ...lines])
    .map(({ customerPackageId: id }) => ({
      customerPackageId: id,
      qty: addQuantities(getUsedQty(lines, id), -getUsedQty(previousLines, id)),
    }))
    .filter(({ qty }) => qty !== 0);
}
