import { z } from "zod";
import {
  idSchema,
  nameSchema,
  optionalNameSchema,
  optionalRupiahSchema,
  positiveRupiahSchema,
} from "../fieldSchemas.js";
import { WORK_ITEMS } from "./workItems.js";

export const BASE_KINDS = ["monthly", "daily"];
export const ADJUSTMENT_KINDS = ["bonus", "deduction"];

export const dateSchema = z.iso.date("date/invalid").startsWith("20", "date/invalid");
export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, "date/invalid");
export const rangeSchema = z.object({ firstDate: dateSchema, lastDate: dateSchema });

/** An `amountIdr` of 0 is no base. */
export const wageBaseSchema = z.object({
  kind: z.enum(BASE_KINDS),
  amountIdr: optionalRupiahSchema,
});

export const pieceRatesSchema = z.object({
  ratesIdr: z.partialRecord(z.enum(WORK_ITEMS), optionalRupiahSchema),
});

export const adjustmentSchema = z.object({
  kind: z.enum(ADJUSTMENT_KINDS),
  amountIdr: positiveRupiahSchema,
  note: nameSchema,
});

/** `earlierDate` is a business date before today, or null for an advance that is given now. */
export const cashAdvanceSchema = z.object({
  staffId: idSchema,
  amountIdr: positiveRupiahSchema,
  note: optionalNameSchema.default(""),
  earlierDate: dateSchema.nullable().default(null),
});
