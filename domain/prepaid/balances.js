// `customer.prepaid` is null until the customer's first ledger entry. It holds the deposit, of which
// `bonusIdr` is a part, and a copy of each package with a remaining quantity. Whoever reads the
// customer therefore has the balances, and a precondition on the customer protects all of them.
import { DomainError } from "../DomainError.js";
import { isExpired, isNearlyUsed, sortByExpiry } from "./customerPackage.js";

function toPackageCopy(customerPackage) {
  const { id, name, unit, serviceIds, qty, remainingQty, validThrough, expiresAt, createdAt } =
    customerPackage;
  return { id, name, unit, serviceIds, qty, remainingQty, validThrough, expiresAt, createdAt };
}

/** Leaves out a package that the customer has renewed with another for one of its services. */
export function listNearlyUsedPackages(packages) {
  const renewedServiceIds = packages
    .filter((customerPackage) => !isNearlyUsed(customerPackage))
    .flatMap(({ serviceIds }) => serviceIds);
  return packages.filter(
    (customerPackage) =>
      isNearlyUsed(customerPackage) &&
      !customerPackage.serviceIds.some((serviceId) => renewedServiceIds.includes(serviceId)),
  );
}

/** Returns a value for `customer.prepaid`, with the fields that queries filter by. */
export function createBalances({ depositIdr, bonusIdr, lastTopUpAt, remindedAt = null, packages }) {
  const copies = sortByExpiry(packages.filter(({ remainingQty }) => remainingQty > 0)).map(
    toPackageCopy,
  );
  return {
    depositIdr,
    bonusIdr,
    lastTopUpAt,
    remindedAt,
    packages: copies,
    hasBalance: depositIdr > 0 || copies.length > 0,
    hasNearlyUsedPackage: listNearlyUsedPackages(copies).length > 0,
    nextExpiresAt: copies[0]?.expiresAt ?? null,
  };
}

const NO_BALANCES = createBalances({ depositIdr: 0, bonusIdr: 0, lastTopUpAt: null, packages: [] });

export function getBalances(customer) {
  return customer.prepaid ?? NO_BALANCES;
}

/** A package stays in `customer.prepaid` from its expiry until the daily task records that. */
export function listValidPackages(customer, at) {
  return getBalances(customer).packages.filter(
    (customerPackage) => !isExpired(customerPackage, at),
  );
}

/** Returns the part of the deposit that the customer paid for, and that can be paid out. */
export function getPaidDeposit({ depositIdr, bonusIdr }) {
  return depositIdr - bonusIdr;
}

export function assertSufficientDeposit({ depositIdr }, amountIdr) {
  if (amountIdr <= depositIdr) return;
  throw new DomainError(
    "prepaid/insufficient-deposit",
    `amountIdr ${amountIdr} exceeds depositIdr ${depositIdr}`,
    { depositIdr },
  );
}

/** Returns the `prepaid` field of two merged customers. Either argument can be null. */
export function mergePrepaidBalances(first, second) {
  if (!first || !second) return first ?? second;
  return createBalances({
    depositIdr: first.depositIdr + second.depositIdr,
    bonusIdr: first.bonusIdr + second.bonusIdr,
    lastTopUpAt: first.lastTopUpAt > second.lastTopUpAt ? first.lastTopUpAt : second.lastTopUpAt,
    packages: [...first.packages, ...second.packages],
  });
}
