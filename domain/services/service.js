// A Service is one price. Services that differ only in speed share a `groupId`.
import { z } from "zod";
import { hasDuplicates } from "../collections.js";
import { DomainError } from "../DomainError.js";
import {
  createParserSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  rupiahSchema,
} from "../fieldSchemas.js";
import { parseQuantity, SERVICE_UNITS } from "../quantity.js";
import { normalizeText } from "../text.js";

export const MAX_SERVICE_COUNT = 200;
export const SERVICE_CATEGORIES = ["weight", "clothing", "household", "other"];
export const SERVICE_SPEEDS = ["regular", "express", "rapid"];
export const SERVICE_ILLUSTRATIONS = [
  "basket",
  "foldedClothes",
  "iron",
  "washer",
  "dryer",
  "shirt",
  "trousers",
  "dress",
  "suit",
  "bedCover",
  "blanket",
  "carpet",
  "curtain",
  "shoes",
  "bag",
  "doll",
  "wallet",
  "package",
];

const HOURS_PER_DAY = 24;
const MAX_TURNAROUND_HOURS = 720;
// Stored in the service's name, which receipts print in Indonesian.
const SPEED_SUFFIXES = { regular: "", express: " Ekspres", rapid: " Kilat" };

/** Returns `{ count, unit }`, where `unit` is "days" for whole days and otherwise "hours". */
export function splitTurnaround(hours) {
  const isWholeDays = hours > 0 && hours % HOURS_PER_DAY === 0;
  return isWholeDays
    ? { count: hours / HOURS_PER_DAY, unit: "days" }
    : { count: hours, unit: "hours" };
}

/** A number without a unit is in hours. */
export function parseTurnaroundHours(input) {
  const [, digits, dayUnit] =
    /^(\d+) ?(?:(hari|days?)|jam|h|hours?)?$/i.exec(normalizeText(input)) ?? [];
  const hours = Number(digits) * (dayUnit ? HOURS_PER_DAY : 1);
  if (!(hours <= MAX_TURNAROUND_HOURS)) {
    throw new DomainError(
      "service/invalid-turnaround",
      `input "${input}" is not 0 to ${MAX_TURNAROUND_HOURS} hours`,
    );
  }
  return hours;
}

export function parseMinimumQuantity(input) {
  const numberText = normalizeText(input).replace(/ ?(kg|pcs|m2|m²)$/i, "");
  return numberText === "0" ? 0 : parseQuantity(numberText);
}

function removeBlankValues(record) {
  return Object.fromEntries(
    Object.entries(record ?? {}).filter(([, value]) => normalizeText(value) !== ""),
  );
}

function getServiceName(groupName, speed) {
  return groupName + SPEED_SUFFIXES[speed];
}

export function getDefaultServiceId(groupId, speed) {
  return speed === "regular" ? groupId : `${groupId}-${speed}`;
}

const speedTermsSchema = z.object({
  speed: z.enum(SERVICE_SPEEDS),
  priceIdr: rupiahSchema,
  turnaroundHours: createParserSchema(parseTurnaroundHours),
  branchPricesIdr: z.preprocess(removeBlankValues, z.record(idSchema, rupiahSchema)).default({}),
});

export const serviceGroupSchema = z
  .object({
    name: nameSchema,
    category: z.enum(SERVICE_CATEGORIES),
    illustration: z.enum(SERVICE_ILLUSTRATIONS),
    unit: z.enum(SERVICE_UNITS),
    minimumQty: createParserSchema(parseMinimumQuantity, 0),
    requiresWashing: z.boolean(),
    requiresIroning: z.boolean(),
    excludedBranchIds: z.array(idSchema).default([]),
    speeds: z
      .array(speedTermsSchema)
      .min(1)
      .refine((speeds) => !hasDuplicates(speeds.map(({ speed }) => speed)), "speed is repeated"),
  })
  .refine(({ unit, minimumQty }) => unit !== "pcs" || Number.isInteger(minimumQty), {
    path: ["minimumQty"],
    error: "quantity/not-whole",
  })
  .refine(
    ({ name, speeds }) =>
      speeds.every(({ speed }) => getServiceName(name, speed).length <= MAX_NAME_LENGTH),
    { path: ["name"], error: "field/name-too-long" },
  );

/**
 * Converts the output of `serviceGroupSchema` to one Service for each speed, without `businessId`
 * and `createdAt`.
 */
export function createServices({ name, speeds, ...terms }, { groupId, favoriteRank = null }) {
  return speeds.map((speedTerms) => ({
    ...terms,
    ...speedTerms,
    id: getDefaultServiceId(groupId, speedTerms.speed),
    name: getServiceName(name, speedTerms.speed),
    groupId,
    groupName: name,
    favoriteRank,
    archived: false,
  }));
}
