// A merge moves everything of `duplicate` to `customer` in several commits. The first hides the
// duplicate, so that it gains no new record, and marks `customer` until the last one.
import { planAuditEvent } from "../audit/auditEvent.js";
import { DomainError } from "../DomainError.js";
import { createOrderCustomerFields } from "../orders/order.js";
import { planTotalsChange } from "../orders/revision/customerWrites.js";
import { mergePrepaidBalances } from "../prepaid/balances.js";
import { createStaffStamp } from "../stamp.js";
import { mergeWrites, planDelete, planUpdate } from "../writes.js";
import { assertCustomerUsable, createProfileFields } from "./customer.js";
import { assertNotMerging, HIDDEN_CUSTOMER_FIELDS } from "./planCustomerDeletion.js";

function planPhoneLookupWrites({ customer, duplicate }) {
  if (!duplicate.phone) return [];
  const path = `customerPhones/${duplicate.phone}`;
  return [customer.phone ? planDelete(path) : planUpdate(path, { customerId: customer.id })];
}

/** `customer` keeps their profile, and takes the phone number or address that they lack. */
function mergeProfiles(customer, duplicate) {
  return {
    name: customer.name,
    phone: customer.phone ?? duplicate.phone,
    address: customer.address || duplicate.address,
  };
}

export function planMergeStart(records, { customerId, duplicateId, reason }, at) {
  const { staff, customer, duplicate } = records;
  if (customerId === duplicateId) {
    throw new DomainError("customer/same", `duplicateId equals customerId ${customerId}`);
  }
  assertCustomerUsable(customer, customerId);
  assertCustomerUsable(duplicate, duplicateId);
  [customer, duplicate].forEach(assertNotMerging);

  return [
    planUpdate(`customers/${duplicateId}`, { ...HIDDEN_CUSTOMER_FIELDS, mergedIntoId: customerId }),
    planUpdate(`customers/${customerId}`, {
      ...createProfileFields(mergeProfiles(customer, duplicate)),
      mergingCustomerId: duplicateId,
    }),
    ...planPhoneLookupWrites(records),
    planAuditEvent({
      sourceId: duplicateId,
      kind: "customerMerge",
      group: "other",
      stamp: createStaffStamp(staff, at),
      branchId: staff.branchId,
      subject: `${duplicate.name} → ${customer.name}`,
      reason,
      customerId,
    }),
  ];
}

/** Each of `orders` takes its share of the totals along, so they agree after every commit. */
export function planOrderReassignment(orders, customer) {
  return mergeWrites(
    orders.flatMap((order) => [
      planUpdate(`orders/${order.id}`, createOrderCustomerFields(order.code, customer)),
      planTotalsChange(order, -1),
      planTotalsChange({ ...order, customerId: customer.id }, 1),
    ]),
  );
}

/** Moves the balances that belong to no single order. No record names `duplicate` by now. */
export function planMergeCompletion({ customer, duplicate }) {
  const { lastServiceId, lastFragrance, lastVisitAt, lastActiveAt } =
    duplicate.lastVisitAt > customer.lastVisitAt ? duplicate : customer;
  return [
    planUpdate(`customers/${duplicate.id}`, { points: 0, totalSpendIdr: 0, prepaid: null }),
    planUpdate(`customers/${customer.id}`, {
      points: customer.points + duplicate.points,
      totalSpendIdr: customer.totalSpendIdr + duplicate.totalSpendIdr,
      prepaid: mergePrepaidBalances(customer.prepaid, duplicate.prepaid),
      lastServiceId,
      lastFragrance,
      lastVisitAt,
      lastActiveAt,
      mergingCustomerId: null,
    }),
  ];
}
