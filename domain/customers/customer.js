import { z } from "zod";
import { nameSchema, noteSchema, optionalPhoneSchema } from "../fieldSchemas.js";
import { createCustomerSearchTokens } from "../search.js";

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
    lastServiceId: null,
    lastFragrance: "",
    lastVisitAt: null,
    lastActiveAt: createdAt,
    deleted: false,
    mergedIntoId: null,
    mergingCustomerId: null,
    createdAt,
  };
}
