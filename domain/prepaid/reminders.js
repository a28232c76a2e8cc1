import { DAY_MS } from "../duration.js";
import { listNearlyUsedPackages, listValidPackages } from "./balances.js";
import { isExpiring } from "./customerPackage.js";

const REMINDER_INTERVAL_MS = 5 * DAY_MS;

/** Returns the packages for which `customer` is in the list of `filter`. */
export function listFilteredPackages(customer, filter, now) {
  const packages = listValidPackages(customer, now);
  if (filter === "nearlyUsed") return listNearlyUsedPackages(packages);
  if (filter === "expiring") return packages.filter((other) => isExpiring(other, now));
  return packages;
}

export function isRecentlyReminded({ prepaid: { remindedAt } }, now) {
  return remindedAt !== null && now - remindedAt < REMINDER_INTERVAL_MS;
}
