import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { idSchema, positiveRupiahSchema } from "../fieldSchemas.js";
import { formatInteger } from "../money.js";

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 5;
export const MAX_ROW_COUNT = 20_000;
export const DEFAULT_TURNAROUND_HOURS = 48;

const MAX_FILE_NAME_LENGTH = 255;

/** The fields that a column can hold, for each kind of import. */
export const IMPORT_FIELDS = {
  customers: [
    "name",
    "phone",
    "address",
    "points",
    "debt",
    "deposit",
    "bonus",
    "packageName",
    "packageQty",
    "packageUnit",
    "packageServices",
    "packageExpiry",
    "packageValue",
  ],
  services: [
    "name",
    "price",
    "unit",
    "turnaround",
    "turnaroundDays",
    "turnaroundHours",
    "minimumQty",
    "speed",
    "category",
  ],
  members: ["name", "ownerName", "phone", "paidThrough", "month"],
};
export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);

export const TEMPLATE_FIELDS = {
  customers: [
    "name",
    "phone",
    "address",
    "debt",
    "deposit",
    "points",
    "packageName",
    "packageQty",
    "packageExpiry",
  ],
  services: ["name", "price", "unit", "turnaroundDays", "minimumQty"],
  members: ["name", "ownerName", "phone", "paidThrough"],
};

export function assertFileSize(byteCount) {
  if (byteCount <= MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw new DomainError(
    "import/file-too-large",
    `byteCount ${byteCount} exceeds ${MAX_FILE_MEGABYTES} MB`,
    { limit: MAX_FILE_MEGABYTES },
  );
}

export function assertRowCount(rowCount) {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new DomainError("import/too-many-rows", `rowCount ${rowCount} exceeds ${MAX_ROW_COUNT}`, {
    limit: formatInteger(MAX_ROW_COUNT),
  });
}

const sourceSchema = z.union([
  z.object({ fileName: z.string().max(MAX_FILE_NAME_LENGTH), base64: z.string() }),
  z.object({ text: z.string() }),
]);

/** An omitted value is detected. `headerRowNumber` is 0 for a sheet without a header. */
const layoutSchema = z.object({
  sheetIndex: z.int().min(0).nullish(),
  headerRowNumber: z.int().min(0).nullish(),
  fields: z.array(z.enum(Object.values(IMPORT_FIELDS).flat()).nullable()).nullish(),
  year: z.int().min(2000).max(2099).nullish(),
});

/** The values that no file holds. Each kind reads one of them. */
const settingsSchema = z.object({
  branchId: idSchema.nullable().default(null),
  turnaroundHours: z.int().min(0).default(DEFAULT_TURNAROUND_HOURS),
  pastDuesIdr: positiveRupiahSchema.nullable().default(null),
});

export const pastDuesSchema = z.object({ pastDuesIdr: positiveRupiahSchema });

const scopeSchema = z.object({ communityId: idSchema.nullable().default(null) });

export const previewImportSchema = scopeSchema
  .extend({
    kind: z.enum(IMPORT_KINDS),
    source: sourceSchema,
    layout: layoutSchema.prefault({}),
    settings: settingsSchema.prefault({}),
  })
  .refine(
    ({ kind, communityId }) => (kind === "members") === (communityId !== null),
    "communityId must be set for kind members, and only for it",
  );

/** `resolutions` maps the row number of a match to its action. Any other match is skipped. */
export const startImportSchema = previewImportSchema.safeExtend({
  importId: idSchema.max(40),
  expectedChecksum: z.string(),
  resolutions: z.record(z.string(), z.enum(["skip", "add", "create"])).default({}),
});

export const importRequestSchema = scopeSchema.extend({ importId: idSchema });

export const createImportFileSchema = z.object({
  rows: z
    .array(z.array(z.union([z.string(), z.number()])))
    .min(1)
    .max(MAX_ROW_COUNT + 1),
});
