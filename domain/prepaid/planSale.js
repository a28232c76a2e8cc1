// `records` is that of `planReceipt`.
import { DomainError } from "../DomainError.js";
import { calculateEarnedPoints } from "../loyalty/points.js";
import { calculateTenderPayments, sumPayments } from "../payments/payment.js";
import { getBalances } from "./balances.js";
import { assertPackageSellable } from "./catalogPackage.js";
import { calculateValidThrough, createCustomerPackage } from "./customerPackage.js";
import { planReceipt } from "./planReceipt.js";

// The customer's document holds a copy of each, and every customer list downloads it.
const MAX_CUSTOMER_PACKAGE_COUNT = 20;

function calculateFullPayments(priceIdr, tenders) {
  const payments = calculateTenderPayments(priceIdr, tenders);
  const { amountIdr } = sumPayments(payments);
  if (amountIdr === priceIdr) return payments;
  throw new DomainError(
    "prepaid/not-paid-in-full",
    `tenders pay amountIdr ${amountIdr} of priceIdr ${priceIdr}`,
    { priceIdr },
  );
}

function assertPackageCount(customer) {
  if (getBalances(customer).packages.length < MAX_CUSTOMER_PACKAGE_COUNT) return;
  throw new DomainError(
    "prepaid/too-many-customer-packages",
    `customer ${customer.id} holds ${MAX_CUSTOMER_PACKAGE_COUNT} packages`,
    { maxCount: MAX_CUSTOMER_PACKAGE_COUNT },
  );
}

export function planTopUp(records, { saveId, branchId, amountIdr, tenders }, at) {
  const change = { id: saveId, kind: "topUp", branchId, depositDeltaIdr: amountIdr };
  return planReceipt(records, change, calculateFullPayments(amountIdr, tenders), at);
}

function describeDepositPackage({ catalogPackage: { name, priceIdr, bonusIdr } }) {
  return {
    kind: "topUp",
    packageName: name,
    depositDeltaIdr: priceIdr + bonusIdr,
    bonusDeltaIdr: bonusIdr,
  };
}

function describeQuantityPackage({ business, branch, customer, catalogPackage: terms }, id, at) {
  assertPackageCount(customer);
  const validThrough = calculateValidThrough(terms.validDayCount, at, branch.timeZone);
  return {
    kind: "packageSale",
    customerPackage: createCustomerPackage({ id, customer, branch, terms, validThrough, at }),
    points: calculateEarnedPoints(terms.priceIdr, business.pointsPerIdr),
  };
}

/** Sells `records.catalogPackage`. A quantity package gets the id `saveId`, as its entry does. */
export function planPackageSale(records, input, at) {
  const { catalogPackage } = records;
  const { saveId, branchId, tenders } = input;
  assertPackageSellable(catalogPackage, input);

  const describePackage =
    catalogPackage.kind === "deposit" ? describeDepositPackage : describeQuantityPackage;
  const change = { id: saveId, branchId, ...describePackage(records, saveId, at) };
  return planReceipt(records, change, calculateFullPayments(catalogPackage.priceIdr, tenders), at);
}
