export function isOfferedAt(service, branchId) {
  return !service.archived && !service.excludedBranchIds.includes(branchId);
}

/** Returns `service` with the price that it has in `branchId`. */
export function applyBranchPrice(service, branchId) {
  return { ...service, priceIdr: service.branchPricesIdr[branchId] ?? service.priceIdr };
}

/** Returns the services that `branchId` offers, at its prices. */
export function listBranchServices(services, branchId) {
  return services
    .filter((service) => isOfferedAt(service, branchId))
    .map((service) => applyBranchPrice(service, branchId));
}
