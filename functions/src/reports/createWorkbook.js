import { getCategoryName } from "../../../domain/expenses/expenseCategories.js";
import { createTimeCell } from "../../../domain/reports/workbook/cells.js";
import { createWorkbookSchema } from "../../../domain/reports/workbook/workbookParts.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readCustomerSheets, readRangeSheets } from "./workbook/readSheets.js";
import { WorkbookReader } from "./workbook/WorkbookReader.js";
import { writeWorkbook } from "./workbook/writeWorkbook.js";

async function createSheetContext(business, branches, languageCode) {
  // Loaded on use, so that no other function's cold start includes the catalogs.
  const { i18n, resolveLanguage } = await import("../../../locales/index.js");
  const language = resolveLanguage(languageCode);
  const t = i18n.getFixedT(language);
  return {
    t,
    language,
    createTimeCell,
    hasPrepaid: business.hasPrepaid,
    getBranch: (branchId) => branches.find(({ id }) => id === branchId),
    getCategoryName: (category) => getCategoryName(category, business, t),
  };
}

/** Returns the .xlsx file of one part of an export, as `base64`. */
export const createWorkbook = defineOperation(
  { schema: createWorkbookSchema, roles: OWNER_ROLES },
  async ({ range: exportRange, branchId, part: { range, hasCustomers }, language }, { staff }) => {
    const reader = await WorkbookReader.create(staff.businessId, branchId);
    const business = await reader.readBusiness();
    const context = await createSheetContext(business, reader.branches, language);
    const { t, getBranch } = context;
    const scopeText = `${business.name} · ${getBranch(branchId)?.name ?? t("common.allBranches")}`;
    const rowsBySheet = {
      ...(range && (await readRangeSheets(reader, { range, exportRange, scopeText }, context))),
      ...(hasCustomers && (await readCustomerSheets(reader, context))),
    };
    const file = await writeWorkbook(
      Object.entries(rowsBySheet).map(([key, rows]) => ({
        name: t(`workbook.sheets.${key}`),
        rows,
        hasHeaderRow: key !== "profitAndLoss",
      })),
    );
    return { base64: file.toString("base64") };
  },
);
