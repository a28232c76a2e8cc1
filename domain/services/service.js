import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { createParserSchema, nameSchema, rupiahSchema } from "../fieldSchemas.js";
import { parseQuantity, SERVICE_UNITS } from "../quantity.js";
import { normalizeText } from "../text.js";

export const MAX_SERVICE_COUNT = 200;

const MAX_TURNAROUND_HOURS = 720;

export const STARTER_SERVICES = [
  {
    name: "Kiloan",
    unit: "kg",
    priceIdr: 7000,
    minimumQty: 3,
    turnaroundHours: 48,
    requiresIroning: true,
  },
  {
    name: "Ekspres",
    unit: "kg",
    priceIdr: 12000,
    minimumQty: 0,
    turnaroundHours: 24,
    requiresIroning: true,
  },
  {
    name: "Cuci lipat",
    unit: "kg",
    priceIdr: 5000,
    minimumQty: 0,
    turnaroundHours: 48,
    requiresIroning: false,
  },
  {
    name: "Bed cover",
    unit: "pcs",
    priceIdr: 35000,
    minimumQty: 0,
    turnaroundHours: 72,
    requiresIroning: false,
  },
  {
    name: "Jas",
    unit: "pcs",
    priceIdr: 30000,
    minimumQty: 0,
    turnaroundHours: 72,
    requiresIroning: true,
  },
  {
    name: "Karpet",
    unit: "m2",
    priceIdr: 15000,
    minimumQty: 4,
    turnaroundHours: 120,
    requiresIroning: false,
  },
];

function parseTurnaroundHours(input) {
  const hours = Number(/^(\d+) ?(jam|h|hours?)?$/i.exec(normalizeText(input))?.[1]);
  if (!(hours <= MAX_TURNAROUND_HOURS)) {
    throw new DomainError(
      "service/invalid-turnaround",
      `input "${input}" is not 0 to ${MAX_TURNAROUND_HOURS} hours`,
    );
  }
  return hours;
}

function parseMinimumQuantity(input) {
  const numberText = normalizeText(input).replace(/ ?(kg|pcs|m2|m²)$/i, "");
  return numberText === "0" ? 0 : parseQuantity(numberText);
}

export const serviceSchema = z
  .object({
    name: nameSchema,
    unit: z.enum(SERVICE_UNITS),
    priceIdr: rupiahSchema,
    minimumQty: createParserSchema(parseMinimumQuantity, 0),
    turnaroundHours: createParserSchema(parseTurnaroundHours),
    requiresIroning: z.boolean(),
  })
  .refine(({ unit, minimumQty }) => unit !== "pcs" || Number.isInteger(minimumQty), {
    path: ["minimumQty"],
    error: "quantity/not-whole",
  });
