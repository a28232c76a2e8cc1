// Both tables hold today's balances of the whole business. `records` is `{ customers,
// customerPackages, services }`, with only the packages that have a remaining quantity.
import { groupBy } from "../../collections.js";
import { getBalances, getPaidDeposit } from "../../prepaid/balances.js";
import { calculateRemainingValue, sortByExpiry } from "../../prepaid/customerPackage.js";
import { CUSTOMER_COLUMNS, createTableFormat, listTableRows } from "../exportFormats.js";
import { createBusinessDateCell } from "./cells.js";

// An import recognizes the headers of these two sets of columns.
const PROFILE_COLUMNS = {
  customerName: CUSTOMER_COLUMNS.customer,
  phone: CUSTOMER_COLUMNS.phone,
  address: CUSTOMER_COLUMNS.address,
  points: CUSTOMER_COLUMNS.points,
  debt: CUSTOMER_COLUMNS.balance,
  deposit: (customer) => getBalances(customer).depositIdr,
  depositBonus: (customer) => getBalances(customer).bonusIdr,
};
const PACKAGE_COLUMNS = {
  package: ({ name }) => name,
  packageRemaining: ({ remainingQty }) => remainingQty,
  packageUnit: ({ unit }) => unit,
  packageServices: ({ serviceIds }, { serviceNames }) =>
    serviceIds.map((serviceId) => serviceNames.get(serviceId)).join("; "),
  validThrough: ({ validThrough }) => createBusinessDateCell(validThrough),
  packageValue: calculateRemainingValue,
};

const BALANCE_COLUMNS = {
  customer: ({ customer }) => customer.name,
  kind: ({ kind }, { t }) => t(`workbook.balanceKinds.${kind}`),
  amount: ({ amountIdr }) => amountIdr,
  description: ({ name }) => name,
  quantity: ({ remainingQty }) => remainingQty,
  unit: ({ unit }) => unit,
  validThrough: PACKAGE_COLUMNS.validThrough,
};

function groupPackages(customerPackages) {
  return groupBy(sortByExpiry(customerPackages), ({ customerId }) => customerId);
}

/** Each customer has one row, with a numbered set of columns for each of their packages. */
export function listCustomerRows({ customers, customerPackages, services }, context) {
  const serviceNames = new Map(services.map(({ id, name }) => [id, name]));
  const profileFormat = createTableFormat(PROFILE_COLUMNS, context);
  const packageFormat = createTableFormat(PACKAGE_COLUMNS, { ...context, serviceNames });
  const packagesByCustomerId = groupPackages(customerPackages);
  const maxPackageCount = [...packagesByCustomerId.values()].reduce(
    (count, packages) => Math.max(count, packages.length),
    0,
  );
  const packageHeaders = Array.from({ length: maxPackageCount }, (_, index) =>
    packageFormat.headerRow.map((header) => `${header} ${index + 1}`),
  );
  return [
    [...profileFormat.headerRow, ...packageHeaders.flat()],
    ...customers.map((customer) => [
      ...profileFormat.toRow(customer),
      ...(packagesByCustomerId.get(customer.id) ?? []).flatMap(packageFormat.toRow),
    ]),
  ];
}

/** The amounts add up to what the report shows as owed in deposits, bonuses and packages. */
export function listPrepaidBalanceRows({ customers, customerPackages }, context) {
  const packagesByCustomerId = groupPackages(customerPackages);
  const records = customers.flatMap((customer) => {
    const balances = getBalances(customer);
    const deposits = [
      { kind: "deposit", amountIdr: getPaidDeposit(balances) },
      { kind: "bonus", amountIdr: balances.bonusIdr },
    ].filter(({ amountIdr }) => amountIdr > 0);
    const packages = (packagesByCustomerId.get(customer.id) ?? []).map((customerPackage) => ({
      ...customerPackage,
      kind: "package",
      amountIdr: calculateRemainingValue(customerPackage),
    }));
    return [...deposits, ...packages].map((record) => ({ ...record, customer }));
  });
  return listTableRows(BALANCE_COLUMNS, records, context);
}
