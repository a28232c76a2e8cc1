import { toEntryResult } from "../../../domain/prepaid/entry.js";
import { planPackageAdjustment } from "../../../domain/prepaid/planCorrections.js";
import { adjustPackageSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readPackageRecords } from "./readPrepaidRecords.js";

export const adjustPackage = defineOptimisticSave(
  { operation: "adjustPackage", schema: adjustPackageSchema, roles: OWNER_ROLES },
  async (input, context) => {
    const records = await readPackageRecords(context, input.customerPackageId);
    const { entry, writes } = planPackageAdjustment(records, input, new Date());
    return { writes, result: toEntryResult(entry) };
  },
);
