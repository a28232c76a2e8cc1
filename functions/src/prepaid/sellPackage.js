import { toEntryResult } from "../../../domain/prepaid/entry.js";
import { planPackageSale } from "../../../domain/prepaid/planSale.js";
import { sellPackageSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readReceiptRecords } from "./readPrepaidRecords.js";

export const sellPackage = defineOptimisticSave(
  { operation: "sellPackage", schema: sellPackageSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const records = await readReceiptRecords(context, input, {
      catalogPackage: `packages/${input.packageId}`,
    });
    const { entry, writes } = planPackageSale(records, input, new Date());
    return { writes, result: toEntryResult(entry) };
  },
);
