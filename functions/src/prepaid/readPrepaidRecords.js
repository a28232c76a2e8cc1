import { assertCustomerUsable } from "../../../domain/customers/customer.js";
import { DomainError } from "../../../domain/DomainError.js";
import { getBalances } from "../../../domain/prepaid/balances.js";
import { getReceiptCounterPath } from "../../../domain/prepaid/planReceipt.js";
import { BUSINESS_PATH } from "../../../domain/writes.js";

/**
 * Returns the packages that `customers` hold, and those of theirs that `packageUses` name. Without
 * any, it sends no request.
 */
export async function readCustomerPackages(read, customers, packageUses = []) {
  const ids = new Set([
    ...customers.flatMap((customer) => getBalances(customer).packages.map(({ id }) => id)),
    ...packageUses.map(({ customerPackageId }) => customerPackageId),
  ]);
  if (ids.size === 0) return [];

  const { customerPackages } = await read({
    customerPackages: [...ids].map((id) => `customerPackages/${id}`),
  });
  return customerPackages.filter((customerPackage) =>
    customers.some(({ id }) => id === customerPackage?.customerId),
  );
}

/** A correction of an order can return a balance to a deleted customer, and the owner must reach it. */
export function assertBalanceHolder(customer, customerId) {
  if (!customer?.prepaid?.hasBalance) assertCustomerUsable(customer, customerId);
}

export function getReceiptPaths(branchId) {
  return { branch: `branches/${branchId}`, receiptCounter: getReceiptCounterPath(branchId) };
}

/** Returns the records of `planReceipt`, and those of `otherPaths`. */
export async function readReceiptRecords({ staff, read }, input, otherPaths) {
  const { branchId, customerId, sessionId } = input;
  const records = await read({
    ...otherPaths,
    business: BUSINESS_PATH,
    ...getReceiptPaths(branchId),
    customer: `customers/${customerId}`,
    cashSession: `cashSessions/${sessionId}`,
  });
  assertBalanceHolder(records.customer, customerId);
  return { ...records, staff };
}

/** Returns `{ business, staff, customer, customerPackages }` for the one package. */
export async function readPackageRecords({ staff, read }, customerPackageId) {
  const { business, customerPackage } = await read({
    business: BUSINESS_PATH,
    customerPackage: `customerPackages/${customerPackageId}`,
  });
  if (!customerPackage) {
    throw new DomainError(
      "prepaid/not-found",
      `customerPackageId ${customerPackageId} does not exist`,
    );
  }
  const { customerId } = customerPackage;
  const { customer } = await read({ customer: `customers/${customerId}` });
  assertBalanceHolder(customer, customerId);
  return { business, staff, customer, customerPackages: [customerPackage] };
}
