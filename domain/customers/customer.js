import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { nameSchema, noteSchema, optionalPhoneSchema } from "../fieldSchemas.js";
import { createCustomerSearchTokens } from "../search.js";
import { planUpdate } from "../writes.js";

export const customerSchema = z.object({
  name: nameSchema,
  phone: optionalPhoneSchema,
  address: noteSchema.default(""),
});

export function createProfileFields({ name, phone, address }) {
  return {
    name,
    phone,
    address,
    sortName: name.toLowerCase(),
    searchTokens: createCustomerSearchTokens({ name, phone }),
  };
}

export function assertCustomerUsable(customer, customerId) {
  if (customer && !customer.deleted) return;
  throw new DomainError("customer/not-found", `customerId ${customerId} is missing or deleted`);
}

/** Returns what a customer keeps of `lastOrder`, which is undefined before the first one. */
export function createLastVisitFields(lastOrder) {
  return {
    lastServiceId: lastOrder?.lines[0]?.serviceId ?? null,
    lastFragrance: lastOrder?.fragrance ?? "",
    lastVisitAt: lastOrder?.createdAt ?? null,
  };
}

/** Makes `order` the last visit of `customer`, unless they have a later one. */
export function planLastVisit(customer, order) {
  const hasLaterVisit = customer.lastVisitAt > order.createdAt;
  return planUpdate(`customers/${customer.id}`, hasLaterVisit ? {} : createLastVisitFields(order));
}

export function createCustomerFields({ businessId, profile, createdAt }) {
  return {
    businessId,
    ...createProfileFields(profile),
    points: 0,
    balanceIdr: 0,
    branchBalancesIdr: {},
    lastOrderId: null,
    lastOrderRevision: 0,
    orderCount: 0,
    totalSpendIdr: 0,
    ...createLastVisitFields(),
    lastGreetedAt: null,
    lastDestination: null,
    prepaid: null,
    lastActiveAt: createdAt,
    deleted: false,
    mergedIntoId: null,
    mergingCustomerId: null,
    createdAt,
  };
}
