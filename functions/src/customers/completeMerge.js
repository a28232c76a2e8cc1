import {
  CUSTOMER_LINKED_COLLECTIONS,
  planCustomerCopyWrites,
} from "../../../domain/customers/customerCopies.js";
import {
  planMergeCompletion,
  planOrderReassignment,
} from "../../../domain/customers/planCustomerMerge.js";
import { listLinkedRecords } from "../orders/listLinkedRecords.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";

const PAGE_SIZE = 90;

/** Returns the writes of the merge's next commit, from what still names the duplicate. */
async function planNextCommit({ customer, duplicate }, list) {
  const listPage = (collectionName) =>
    list(collectionName, (collection) =>
      collection.where("customerId", "==", duplicate.id).limit(PAGE_SIZE),
    );

  // Orders go first, because a revision of one adds records in its customer's name.
  const orders = await listPage("orders");
  if (orders.length > 0) {
    const linkedRecords = await listLinkedRecords(
      list,
      orders.map(({ id }) => id),
    );
    return [
      ...planOrderReassignment(orders, customer),
      ...planCustomerCopyWrites(linkedRecords, customer),
    ];
  }
  for (const collectionName of CUSTOMER_LINKED_COLLECTIONS) {
    const records = await listPage(collectionName);
    if (records.length > 0) return planCustomerCopyWrites({ [collectionName]: records }, customer);
  }
  return planMergeCompletion({ customer, duplicate });
}

/** Finishes the merge into `customerId`, if one has started. Concurrent calls share the work. */
export async function completeMerge(businessId, customerId) {
  let isComplete = false;
  while (!isComplete) {
    isComplete = await commitOptimistically(businessId, async (read, list) => {
      const { customer } = await read({ customer: `customers/${customerId}` });
      if (!customer?.mergingCustomerId) return { writes: [], result: true };
      const { duplicate } = await read({ duplicate: `customers/${customer.mergingCustomerId}` });
      return { writes: await planNextCommit({ customer, duplicate }, list), result: false };
    });
  }
}
