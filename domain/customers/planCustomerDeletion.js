import { DomainError } from "../DomainError.js";
import { getBalances } from "../prepaid/balances.js";
import { planDelete, planUpdate } from "../writes.js";

/** A hidden customer keeps only the name, which past orders show. */
export const HIDDEN_CUSTOMER_FIELDS = {
  deleted: true,
  phone: null,
  address: "",
  lastDestination: null,
  searchTokens: [],
};

export function assertNotMerging({ id, name, mergingCustomerId }) {
  if (mergingCustomerId === null) return;
  throw new DomainError(
    "customer/merge-unfinished",
    `customer ${id} has mergingCustomerId ${mergingCustomerId}`,
    { name },
  );
}

function assertNoOrder(order, errorCode) {
  if (!order) return;
  const { id: orderId, code, customerId } = order;
  throw new DomainError(errorCode, `order ${code} of customer ${customerId} is not settled`, {
    orderId,
    code,
  });
}

/**
 * Erases the contact details and hides the customer. `openOrder`, `refundDueOrder` and
 * `driverHeldOrder` are any one such order of theirs, or undefined.
 */
export function planCustomerDeletion({ customer, openOrder, refundDueOrder, driverHeldOrder }) {
  const { id, balanceIdr, phone } = customer;
  assertNotMerging(customer);
  if (balanceIdr > 0) {
    throw new DomainError("customer/has-balance", `customer ${id} has balanceIdr ${balanceIdr}`, {
      balanceIdr,
    });
  }
  if (getBalances(customer).hasBalance) {
    throw new DomainError("prepaid/customer-has-balance", `customer ${id} has a prepaid balance`);
  }
  assertNoOrder(openOrder, "customer/has-open-order");
  assertNoOrder(refundDueOrder, "customer/has-refund-due");
  assertNoOrder(driverHeldOrder, "customer/has-driver-cash");

  return [
    planUpdate(`customers/${id}`, HIDDEN_CUSTOMER_FIELDS),
    ...(phone ? [planDelete(`customerPhones/${phone}`)] : []),
  ];
}
