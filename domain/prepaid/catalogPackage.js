// A catalog package gives either a deposit with a bonus, or a quantity of some services.
import { z } from "zod";
import { createCountSchema } from "../count.js";
import { DomainError } from "../DomainError.js";
import {
  createParserSchema,
  idSchema,
  nameSchema,
  optionalRupiahSchema,
  positiveRupiahSchema,
} from "../fieldSchemas.js";
import { parseQuantity, SERVICE_UNITS } from "../quantity.js";
import { MAX_SERVICE_COUNT } from "../services/service.js";
import { normalizeText } from "../text.js";
import { assertUniqueName } from "../uniqueName.js";

export const PACKAGE_KINDS = ["quantity", "deposit"];
export const MAX_PACKAGE_COUNT = 100;

const MAX_VALID_DAY_COUNT = 1830;

const validDayCountSchema = z.preprocess(
  (input) => normalizeText(input).replace(/ ?(hari|days?)$/i, "") || null,
  createCountSchema({
    min: 1,
    max: MAX_VALID_DAY_COUNT,
    errorCode: "prepaid/invalid-day-count",
  }).nullable(),
);

/** Parses a quantity of any unit, or 0. */
function parseBalanceQuantity(input) {
  const numberText = normalizeText(input).replace(/ ?(kg|kilo|pcs|m2|m²)$/i, "");
  return /^0+([.,]0*)?$/.test(numberText) ? 0 : parseQuantity(numberText);
}

export const balanceQuantitySchema = createParserSchema(parseBalanceQuantity);

const commonFields = { name: nameSchema, priceIdr: positiveRupiahSchema };

const depositPackageSchema = z.object({
  ...commonFields,
  kind: z.literal("deposit"),
  bonusIdr: optionalRupiahSchema,
});

const quantityPackageSchema = z
  .object({
    ...commonFields,
    kind: z.literal("quantity"),
    unit: z.enum(SERVICE_UNITS),
    qty: balanceQuantitySchema.pipe(z.number().positive("quantity/not-positive")),
    serviceIds: z.array(idSchema).min(1, "prepaid/no-services").max(MAX_SERVICE_COUNT),
    validDayCount: validDayCountSchema,
  })
  .refine(({ unit, qty }) => unit !== "pcs" || Number.isInteger(qty), {
    path: ["qty"],
    error: "quantity/not-whole",
  });

export const packageTermsSchema = z.discriminatedUnion("kind", [
  quantityPackageSchema,
  depositPackageSchema,
]);

/** `services[i]` is the service `terms.serviceIds[i]`, or null when it does not exist. */
export function assertPackageServices(terms, services) {
  if (services.every((service) => service?.unit === terms.unit)) return;
  throw new DomainError(
    "prepaid/unit-mismatch",
    `serviceIds ${terms.serviceIds} are not all services with unit ${terms.unit}`,
  );
}

/** `otherPackages` are the catalog's other unarchived packages. */
export function assertPackageFitsCatalog({ name }, otherPackages) {
  const takenNames = otherPackages.map((otherPackage) => otherPackage.name);
  assertUniqueName(name, takenNames, "prepaid/name-taken");
  if (otherPackages.length < MAX_PACKAGE_COUNT) return;
  throw new DomainError("prepaid/catalog-full", `the catalog has ${MAX_PACKAGE_COUNT} packages`, {
    maxCount: MAX_PACKAGE_COUNT,
  });
}

export function assertPackageRevision({ id, revision }, expectedRevision) {
  if (revision === expectedRevision) return;
  throw new DomainError(
    "prepaid/package-changed",
    `package ${id} has revision ${revision}, not expectedRevision ${expectedRevision}`,
  );
}

export function assertPackageSellable(catalogPackage, { packageId, expectedRevision }) {
  if (!catalogPackage || catalogPackage.archived) {
    throw new DomainError(
      "prepaid/package-unavailable",
      `packageId ${packageId} is missing or archived`,
    );
  }
  assertPackageRevision(catalogPackage, expectedRevision);
}
