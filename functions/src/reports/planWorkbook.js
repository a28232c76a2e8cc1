import {
  listWorkbookParts,
  planWorkbookSchema,
} from "../../../domain/reports/workbook/workbookParts.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { WorkbookReader } from "./workbook/WorkbookReader.js";

/** Returns the `parts` of an export, each of which `createWorkbook` builds in one response. */
export const planWorkbook = defineOperation(
  { schema: planWorkbookSchema, roles: OWNER_ROLES },
  async ({ range, branchId }, { staff }) => {
    const reader = await WorkbookReader.create(staff.businessId, branchId);
    const parts = await listWorkbookParts(range, {
      countRows: (partRange) => reader.countDatedRecords(partRange),
      customerCount: await reader.countCustomers(),
    });
    return { parts };
  },
);
