import { z } from "zod";
import { coordinatesSchema } from "../coordinates.js";
import { DomainError } from "../DomainError.js";
import {
  createParserSchema,
  nameSchema,
  noteSchema,
  optionalPhoneSchema,
  timeZoneSchema,
} from "../fieldSchemas.js";
import { normalizeCode, normalizeText } from "../text.js";
import { openingHoursSchema } from "./openingHours.js";
import { qrisSchema } from "./qris.js";

export const MAX_BRANCH_COUNT = 100;
export const DEFAULT_GEOFENCE_M = 100;

const MIN_GEOFENCE_M = 20;
const MAX_GEOFENCE_M = 5000;
const SUGGESTED_PREFIX_LENGTH = 3;
const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Returns `TBT` for `Tebet`, avoiding `takenPrefixes`, or "" when `name` has too few letters. */
export function suggestCodePrefix(name, takenPrefixes = []) {
  const letters = normalizeText(name)
    .normalize("NFD")
    .toUpperCase()
    .replace(/^(CABANG|OUTLET) (?=[A-Z]{2})/, "")
    .replace(/[^A-Z]/g, "");
  if (letters.length < 2) return "";

  const abbreviation = letters[0] + letters.slice(1).replace(/[AEIOU]/g, "");
  const source = abbreviation.length >= SUGGESTED_PREFIX_LENGTH ? abbreviation : letters;
  const candidates = [
    source.slice(0, SUGGESTED_PREFIX_LENGTH),
    ...[...(source.slice(2) + ALPHABET)].map((letter) => source.slice(0, 2) + letter),
  ];
  return candidates.find((candidate) => !takenPrefixes.includes(candidate)) ?? "";
}

function parseGeofence(input) {
  const digits = /^(\d+|\d\.\d{3}) ?(m|meter)?$/i.exec(normalizeText(input))?.[1];
  const geofenceM = Number(digits?.replace(".", ""));
  if (!(geofenceM >= MIN_GEOFENCE_M && geofenceM <= MAX_GEOFENCE_M)) {
    throw new DomainError(
      "branch/invalid-geofence",
      `input "${input}" is not ${MIN_GEOFENCE_M} to ${MAX_GEOFENCE_M} metres`,
    );
  }
  return geofenceM;
}

// Letters only, so that an order code typed without its hyphen splits unambiguously.
const codePrefixSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^[A-Z]{2,4}$/, "branch/invalid-prefix");

export const branchIdentitySchema = z.object({
  name: nameSchema,
  codePrefix: codePrefixSchema,
  timeZone: timeZoneSchema,
});

export const branchSchema = branchIdentitySchema.extend({
  address: noteSchema.default(""),
  phone: optionalPhoneSchema,
  openingHours: openingHoursSchema.nullable().default(null),
  qris: qrisSchema.nullable().default(null),
  location: coordinatesSchema.nullable().default(null),
  geofenceM: createParserSchema(parseGeofence, DEFAULT_GEOFENCE_M),
});

/** Converts the output of `branchSchema` to a Branch's fields. */
export function toBranchFields({ location, ...fields }) {
  return { ...fields, lat: location?.lat ?? null, lng: location?.lng ?? null };
}
