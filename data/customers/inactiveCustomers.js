import { orderBy, query, serverTimestamp, where } from "firebase/firestore";
import { assertCustomerUsable } from "../../domain/customers/customer.js";
import { getBusinessCollection } from "../references.js";
import { runSave } from "../runSave.js";
import { getCustomerReference } from "./queries.js";

/** Selects the customers whose last visit was before `cutoffMs`, the most recent first. */
export function queryInactiveCustomers(client, { cutoffMs }) {
  return query(
    getBusinessCollection(client, "customers"),
    where("deleted", "==", false),
    where("lastVisitAt", "<", new Date(cutoffMs)),
    orderBy("lastVisitAt", "desc"),
  );
}

export function recordCustomerGreeting(client, { customerId }) {
  const reference = getCustomerReference(client, customerId);

  return runSave(client, { customer: reference }, (transaction, { customer }) => {
    assertCustomerUsable(customer, customerId);
    transaction.update(reference, { lastGreetedAt: serverTimestamp() });
  });
}
