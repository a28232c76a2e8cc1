// An order line's `packageUses` lists `{ customerPackageId, name, qty }`: what packages cover of it.
import { groupBy } from "../collections.js";
import { DomainError } from "../DomainError.js";
import { calculateSubtotal } from "../orders/orderPricing.js";
import { addQuantities, formatQuantity } from "../quantity.js";
import { isExpired, sortByExpiry } from "./customerPackage.js";

export function getCoveredQty({ packageUses }) {
  return addQuantities(...packageUses.map(({ qty }) => qty));
}

/** Returns the part of `line.qty` that is billed at the unit price. */
export function getUncoveredQty(line) {
  return addQuantities(line.qty, -getCoveredQty(line));
}

/** Returns one use for each package that covers any of `lines`, with its `unit`. */
export function listPackageUses(lines) {
  const uses = lines.flatMap(({ packageUses, unit }) =>
    packageUses.map((use) => ({ ...use, unit })),
  );
  return [...groupBy(uses, (use) => use.customerPackageId).values()].map((packageUses) => ({
    ...packageUses[0],
    qty: getCoveredQty({ packageUses }),
  }));
}

export function getUsedQty(lines, customerPackageId) {
  return (
    listPackageUses(lines).find((use) => use.customerPackageId === customerPackageId)?.qty ?? 0
  );
}

/**
 * Returns the packages that an order can use at `at`, each with `availableQty`, in the order of use.
 *
 * For an edit, `savedLines` are the order's stored lines. Their packages come first and offer all
 * that they did when the order was taken, also after their expiry, so that the order costs what it
 * would have cost if typed right.
 */
export function listAvailablePackages(customerPackages, at, savedLines = []) {
  const ownPackages = [];
  const otherPackages = [];
  for (const customerPackage of sortByExpiry(customerPackages)) {
    const { id, remainingQty, expiredQty } = customerPackage;
    const usedQty = getUsedQty(savedLines, id);
    if (usedQty > 0) {
      const availableQty = addQuantities(usedQty, remainingQty, expiredQty);
      ownPackages.push({ ...customerPackage, availableQty });
    } else if (remainingQty > 0 && !isExpired(customerPackage, at)) {
      otherPackages.push({ ...customerPackage, availableQty: remainingQty });
    }
  }
  return [...ownPackages, ...otherPackages];
}

function coversLine({ serviceIds, unit }, line) {
  return unit === line.unit && serviceIds.includes(line.serviceId);
}

export function matchesAnyLine(packages, lines) {
  return packages.some((customerPackage) =>
    lines.some((line) => coversLine(customerPackage, line)),
  );
}

function coverLine(line, availablePackages, previousLines) {
  const packageUses = [];
  let uncoveredQty = line.measuredQty;
  for (const customerPackage of availablePackages.filter((other) => coversLine(other, line))) {
    const { id, name, availableQty } = customerPackage;
    const qty = Math.min(uncoveredQty, addQuantities(availableQty, -getUsedQty(previousLines, id)));
    if (qty > 0) packageUses.push({ customerPackageId: id, name, qty });
    uncoveredQty = addQuantities(uncoveredQty, -qty);
  }
  if (packageUses.length === 0) return line;
  const subtotalIdr = uncoveredQty > 0 ? calculateSubtotal(uncoveredQty, line.unitPriceIdr) : 0;
  return { ...line, qty: line.measuredQty, packageUses, subtotalIdr };
}

/** Covers freshly measured `lines`. A covered line has no minimum, and bills only its excess. */
function applyPackages(lines, availablePackages) {
  const coveredLines = [];
  for (const line of lines) coveredLines.push(coverLine(line, availablePackages, coveredLines));
  return coveredLines;
}

function hasSameQuantities(lines, savedLines) {
  const formatLines = (orderLines) =>
    orderLines
      .map(({ serviceId, measuredQty }) => `${serviceId} ${measuredQty}`)
      .sort()
      .join();
  return formatLines(lines) === formatLines(savedLines);
}

function wasTurnedOff(savedLines, availablePackages) {
  return listPackageUses(savedLines).length === 0 && matchesAnyLine(availablePackages, savedLines);
}

/**
 * Returns `lines` with what packages cover of them. `usePackages` is the cashier's choice, or null
 * for the default: yes, unless the `savedLines` of an edit went without a package that matches them.
 * By default, an edit that changes no quantity leaves them as they are.
 */
export function coverLines(lines, { availablePackages, usePackages, savedLines = [] }) {
  if (usePackages === null && hasSameQuantities(lines, savedLines)) return savedLines;
  const isTurnedOn = usePackages ?? !wasTurnedOff(savedLines, availablePackages);
  return isTurnedOn ? applyPackages(lines, availablePackages) : lines;
}

/** Throws the reason why a package no longer offers what the cashier saw in `expectedUses`. */
function assertPackagesAvailable(expectedUses, { customerPackages, availablePackages }, at) {
  for (const { customerPackageId, qty } of expectedUses) {
    const hasId = ({ id }) => id === customerPackageId;
    const availableQty = availablePackages.find(hasId)?.availableQty ?? 0;
    if (qty <= availableQty) continue;

    const customerPackage = customerPackages.find(hasId);
    if (!customerPackage || customerPackage.voided) {
      throw new DomainError(
        "prepaid/package-voided",
        `customerPackageId ${customerPackageId} is missing or voided`,
      );
    }
    const { name, unit } = customerPackage;
    throw new DomainError(
      isExpired(customerPackage, at) ? "prepaid/package-expired" : "prepaid/package-used",
      `qty ${qty} exceeds availableQty ${availableQty} of package ${customerPackageId}`,
      { customerPackageId, name, quantity: formatQuantity(availableQty, unit) },
    );
  }
}

/**
 * `coverLines` for the server. `input` has `usePackages` and `expectedPackageUses`, and `order` is
 * absent for a new one.
 */
export function coverInputLines({ customerPackages, order }, lines, input, at) {
  const savedLines = order?.lines ?? [];
  const availablePackages = listAvailablePackages(customerPackages, at, savedLines);
  assertPackagesAvailable(input.expectedPackageUses, { customerPackages, availablePackages }, at);
  return coverLines(lines, { availablePackages, usePackages: input.usePackages, savedLines });
}

/** Returns the package fields of an order's input, for the covered `lines` that the cashier saw. */
export function toPackageInput(lines, usePackages) {
  const expectedPackageUses = listPackageUses(lines).map(({ customerPackageId, qty }) => ({
    customerPackageId,
    qty,
  }));
  return { usePackages, expectedPackageUses };
}
