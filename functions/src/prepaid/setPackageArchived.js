import { DomainError } from "../../../domain/DomainError.js";
import { assertPackageFitsCatalog } from "../../../domain/prepaid/catalogPackage.js";
import { setPackageArchivedSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { runCatalogTransaction } from "./catalog.js";

export const setPackageArchived = defineOperation(
  { schema: setPackageArchivedSchema, roles: OWNER_ROLES },
  ({ packageId, archived }, { staff }) =>
    runCatalogTransaction(staff.businessId, packageId, (transaction, catalog) => {
      const { reference, storedPackage, otherPackages } = catalog;
      if (!storedPackage) {
        throw new DomainError("prepaid/not-found", `packageId ${packageId} does not exist`);
      }
      if (!archived) assertPackageFitsCatalog(storedPackage, otherPackages);
      transaction.update(reference, { archived });
    }),
);
