import { planExpiry } from "../../../domain/prepaid/planExpiry.js";
import { BUSINESS_PATH } from "../../../domain/writes.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { runEach } from "../shared/runEach.js";
import { readCustomerPackages } from "./readPrepaidRecords.js";

async function listIds(query) {
  return (await query.select().get()).docs.map(({ id }) => id);
}

function expireCustomerPackages(businessId, customerId, date) {
  return commitOptimistically(businessId, async (read) => {
    const records = await read({ business: BUSINESS_PATH, customer: `customers/${customerId}` });
    const customerPackages = await readCustomerPackages(read, [records.customer]);
    return planExpiry({ ...records, customerPackages }, date);
  });
}

export async function expireBusinessPackages(businessId, date) {
  const customers = getBusinessReference(businessId).collection("customers");
  const customerIds = await listIds(customers.where("prepaid.nextExpiresAt", "<=", date));
  await runEach(customerIds, (customerId) => expireCustomerPackages(businessId, customerId, date));
}

/** Records each expiry up to `date` in the ledger. No order depends on it: pricing checks the time. */
export async function expirePackages(date) {
  const businessIds = await listIds(
    firestore.collection("businesses").where("hasPrepaid", "==", true),
  );
  await runEach(businessIds, (businessId) => expireBusinessPackages(businessId, date));
}
