import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { nameSchema } from "../fieldSchemas.js";
import { isSameName } from "../uniqueName.js";

export const MAX_FRAGRANCE_COUNT = 30;
export const DEFAULT_FRAGRANCES = ["Sakura", "Lavender", "Akasia", "Tanpa parfum"];

export const fragranceSchema = z.object({ name: nameSchema });

/** Returns `fragrances` with `name`. Adding a listed name again changes nothing. */
export function appendFragrance(fragrances, name) {
  if (fragrances.some((fragrance) => isSameName(fragrance, name))) return fragrances;
  if (fragrances.length >= MAX_FRAGRANCE_COUNT) {
    throw new DomainError("fragrance/limit", `fragrances has ${MAX_FRAGRANCE_COUNT} items`, {
      limit: MAX_FRAGRANCE_COUNT,
    });
  }
  return [...fragrances, name];
}

/** Returns the listed fragrance that `customer` chose last, or "". */
export function findLastFragrance({ lastFragrance }, fragrances) {
  return fragrances.find((fragrance) => isSameName(fragrance, lastFragrance)) ?? "";
}
