import { toRecord } from "../../../domain/record.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

/**
 * Runs `write(transaction, { reference, storedPackage, otherPackages })`, where `otherPackages` are
 * the unarchived ones. A transaction, because the name's uniqueness depends on a query.
 */
export function runCatalogTransaction(businessId, packageId, write) {
  const collection = getBusinessReference(businessId).collection("packages");
  const reference = collection.doc(packageId);
  return firestore.runTransaction(async (transaction) => {
    const [snapshot, { docs }] = await Promise.all([
      transaction.get(reference),
      transaction.get(collection.where("archived", "==", false)),
    ]);
    const otherPackages = docs.filter(({ id }) => id !== packageId).map(toRecord);
    write(transaction, { reference, storedPackage: toRecord(snapshot), otherPackages });
  });
}
