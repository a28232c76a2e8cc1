import { serverTimestamp } from "firebase/firestore";
import {
  assertCustomerUsable,
  createCustomerFields,
  createProfileFields,
  customerSchema,
} from "../../domain/customers/customer.js";
import { DomainError } from "../../domain/DomainError.js";
import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { callOperation } from "../callOperation.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { getCustomerReference } from "./queries.js";

/** The lookup document that makes `phone` unique in the business. */
function getPhoneReference(client, phone) {
  return phone ? getBusinessDocument(client, "customerPhones", phone) : null;
}

function writePhoneLookup(client, transaction, { customerId, previousPhone, phone }) {
  if (phone === previousPhone) return;
  if (previousPhone) transaction.delete(getPhoneReference(client, previousPhone));
  if (phone) transaction.set(getPhoneReference(client, phone), { customerId });
}

function getReferences(client, customerId, phone) {
  return {
    customer: getCustomerReference(client, customerId),
    phoneLookup: getPhoneReference(client, phone),
  };
}

/** Returns `{ customerId, isExisting }`. A known phone returns that customer and adds none. */
export async function createCustomer(client, { customerId, ...input }) {
  const profile = parseInput(customerSchema, input);
  const references = getReferences(client, customerId, profile.phone);

  return runSave(client, references, (transaction, { customer, phoneLookup }) => {
    if (phoneLookup && phoneLookup.customerId !== customerId) {
      return { customerId: phoneLookup.customerId, isExisting: true };
    }
    // After a lost response the customer exists, and the form may have been edited since.
    if (customer) {
      transaction.update(references.customer, createProfileFields(profile));
    } else {
      const { businessId } = client;
      const fields = createCustomerFields({ businessId, profile, createdAt: serverTimestamp() });
      transaction.set(references.customer, fields);
    }
    writePhoneLookup(client, transaction, {
      customerId,
      previousPhone: customer?.phone ?? null,
      phone: profile.phone,
    });
    return { customerId, isExisting: false };
  });
}

export async function updateCustomer(client, { customerId, expectedRecord, ...input }) {
  const profile = parseInput(customerSchema, input);
  const references = getReferences(client, customerId, profile.phone);

  return runSave(client, references, (transaction, { customer, phoneLookup }) => {
    assertCustomerUsable(customer, customerId);
    assertExpectedRecord(customer, expectedRecord, profile);
    if (phoneLookup && phoneLookup.customerId !== customerId) {
      throw new DomainError(
        "customer/phone-taken",
        `phone ${profile.phone} belongs to customer ${phoneLookup.customerId}`,
      );
    }
    transaction.update(references.customer, createProfileFields(profile));
    writePhoneLookup(client, transaction, {
      customerId,
      previousPhone: customer.phone,
      phone: profile.phone,
    });
  });
}

/** Erases the contact details and hides the customer. Past orders still refer to the record. */
export function deleteCustomer(client, input) {
  return callOperation(client, "customers", "deleteCustomer", input);
}

/** Moves everything of `input.duplicateId` to `input.customerId`, and hides the duplicate. */
export function mergeCustomers(client, input) {
  return callOperation(client, "customers", "mergeCustomers", input);
}

/** Finishes an interrupted merge into `input.customerId`. */
export function resumeCustomerMerge(client, input) {
  return callOperation(client, "customers", "resumeCustomerMerge", input);
}
