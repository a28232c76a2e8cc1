import { createImportFileSchema } from "../../../domain/imports/importSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";

const COLUMN_WIDTH = 22;

/**
 * Returns `rows`, a template or the rejected rows, as an .xlsx file. Excel would cut the phones of
 * a CSV file short when it saves one.
 */
export const createImportFile = defineOperation(
  { schema: createImportFileSchema, roles: OWNER_ROLES },
  async ({ rows: [headers, ...rows] }) => {
    const { default: writeExcelFile } = await import("write-excel-file/universal");
    const blob = await writeExcelFile(
      [headers.map((value) => ({ value, fontWeight: "bold" })), ...rows],
      { columns: headers.map(() => ({ width: COLUMN_WIDTH })), stickyRowsCount: 1 },
    ).toBlob();
    return { base64: Buffer.from(await blob.arrayBuffer()).toString("base64") };
  },
);
