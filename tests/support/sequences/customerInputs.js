// Each function returns the input that a form would send, or nothing without a record to act on.
import { shiftPeriod } from "../../../domain/businessDate.js";
import { getBalances } from "../../../domain/prepaid/balances.js";
import { SALE_KINDS } from "../../../domain/prepaid/entry.js";
import { inCash } from "../prepaid.js";
import { pickCustomer, pickRecord } from "./choices.js";

function createDepositInput(context) {
  const { random } = context;
  const customer = pickCustomer(context);
  return {
    customerId: customer.id,
    expectedDepositIdr: getBalances(customer).depositIdr,
    amountIdr: random.nextInteger(1, 40000),
    tenders: [inCash(50000)],
    method: "cash",
    paidIdr: random.nextInteger(0, 40000),
    bonusIdr: random.pickItem([0, 5000]),
  };
}

function createSaleInput(context) {
  const packageId = pickRecord(context, "packages").id;
  return { ...createDepositInput(context), packageId, expectedRevision: 1 };
}

function createSaleVoidInput(context) {
  const entry = pickRecord(context, "prepaidLedger", ({ kind }) => SALE_KINDS.includes(kind));
  return entry && { entryId: entry.id };
}

function createPackageInput(context) {
  const customerPackage = pickRecord(context, "customerPackages");
  return (
    customerPackage && {
      customerPackageId: customerPackage.id,
      expectedRemainingQty: customerPackage.remainingQty,
      remainingQty: context.random.nextInteger(0, 9),
      validThrough: shiftPeriod(customerPackage.validThrough, 30),
    }
  );
}

function createMergeInput(context) {
  return { customerId: pickCustomer(context).id, duplicateId: pickCustomer(context).id };
}

function createDeletionInput(context) {
  const customers = context.store.listRecords("customers").filter(({ deleted }) => !deleted);
  return customers.length > 1 && { customerId: pickCustomer(context).id };
}

/** `[weight, createInput]` for the operations of the prepaid and customers callables. */
export const CUSTOMER_INPUTS = {
  topUpDeposit: [2, createDepositInput],
  sellPackage: [5, createSaleInput],
  voidPrepaidSale: [2, createSaleVoidInput],
  payOutDeposit: [2, createDepositInput],
  adjustDeposit: [1, createDepositInput],
  adjustPackage: [2, createPackageInput],
  extendPackage: [2, createPackageInput],
  mergeCustomers: [1, createMergeInput],
  deleteCustomer: [3, createDeletionInput],
};
