import { createImportFileSchema } from "../../../domain/imports/importSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { writeWorkbook } from "../reports/workbook/writeWorkbook.js";
import { defineOperation } from "../shared/defineOperation.js";

/**
 * Returns `rows`, a template or the rejected rows, as an .xlsx file. Excel would cut the phones of
 * a CSV file short when it saves one.
 */
export const createImportFile = defineOperation(
  { schema: createImportFileSchema, roles: OWNER_ROLES },
  async ({ rows }) => {
    const buffer = await writeWorkbook([{ name: "Data", rows, hasHeaderRow: true }]);
    return { base64: buffer.toString("base64") };
  },
);
