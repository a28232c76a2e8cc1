import { toEntryResult } from "../../../domain/prepaid/entry.js";
import { planPackageExtension } from "../../../domain/prepaid/planCorrections.js";
import { extendPackageSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readPackageRecords } from "./readPrepaidRecords.js";

export const extendPackage = defineOptimisticSave(
  { operation: "extendPackage", schema: extendPackageSchema, roles: OWNER_ROLES },
  async (input, context) => {
    const records = await readPackageRecords(context, input.customerPackageId);
    const { entry, writes } = planPackageExtension(records, input, new Date());
    return { writes, result: toEntryResult(entry) };
  },
);
