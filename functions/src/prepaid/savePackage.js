import { isDeepStrictEqual } from "node:util";
import {
  assertPackageFitsCatalog,
  assertPackageRevision,
  assertPackageServices,
} from "../../../domain/prepaid/catalogPackage.js";
import { savePackageSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { runCatalogTransaction } from "./catalog.js";

async function readServices(businessReference, serviceIds) {
  const references = serviceIds.map((id) => businessReference.collection("services").doc(id));
  return (await firestore.getAll(...references)).map(toRecord);
}

export const savePackage = defineOperation(
  { schema: savePackageSchema, roles: OWNER_ROLES },
  async ({ packageId, expectedRevision, terms }, { staff: { businessId } }) => {
    const businessReference = getBusinessReference(businessId);
    if (terms.kind === "quantity") {
      assertPackageServices(terms, await readServices(businessReference, terms.serviceIds));
    }

    await runCatalogTransaction(businessId, packageId, (transaction, catalog) => {
      const { reference, storedPackage, otherPackages } = catalog;
      const isRepeat = isDeepStrictEqual(storedPackage, { ...storedPackage, ...terms });
      if (isRepeat) return;
      const { archived = false, revision = 0, createdAt = new Date() } = storedPackage ?? {};
      // After a lost response, a new package's form finds its own first revision.
      if (expectedRevision > 0)
        assertPackageRevision({ id: packageId, revision }, expectedRevision);
      if (!archived) assertPackageFitsCatalog(terms, otherPackages);

      transaction.set(reference, { ...terms, archived, revision: revision + 1, createdAt });
      transaction.update(businessReference, { hasPrepaid: true });
    });
  },
);
