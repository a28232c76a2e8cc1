// Field schemas shared by forms and callables. Each accepts typed text or its own parsed output,
// and each issue's message is an error code that the UI translates.
import { z } from "zod";
import { TIME_ZONES } from "./businessDate.js";
import { DomainError } from "./DomainError.js";
import { assertRupiah, parseRupiah } from "./money.js";
import { normalizePhoneNumber } from "./phoneNumber.js";
import { MAX_PHOTO_LENGTH, MAX_THUMBNAIL_LENGTH } from "./photo.js";
import { normalizeCode, normalizeText } from "./text.js";

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

/**
 * Wraps a parser that throws DomainError. Blank input yields `blankValue`, or the issue
 * "field/required" when `blankValue` is undefined.
 */
export function createParserSchema(parse, blankValue) {
  return z
    .union([z.string(), z.number()])
    .nullish()
    .transform((input, context) => {
      try {
        if (normalizeText(input) !== "") return parse(input);
        if (blankValue !== undefined) return blankValue;
        throw new DomainError("field/required", "input is blank");
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        context.addIssue({ code: "custom", message: error.code });
        return z.NEVER;
      }
    });
}

/** Returns `schema`'s output for `input`, or throws its first issue as a DomainError. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  const code = /^[\w-]+\/[\w-]+$/.test(message) ? message : "input/invalid";
  throw new DomainError(code, `field "${path.join(".")}" is invalid: ${message}`);
}

function parseAmount(input) {
  if (typeof input === "string") return parseRupiah(input);
  assertRupiah(input);
  return input;
}

const singleLineSchema = z.string("field/required").overwrite(normalizeText);

export const idSchema = z.string("field/required").regex(/^[\w-]{1,128}$/, "field/required");
export const optionalNameSchema = singleLineSchema.max(MAX_NAME_LENGTH, "field/name-too-long");
export const nameSchema = optionalNameSchema.min(1, "field/required");
export const noteSchema = z
  .string("field/required")
  .trim()
  .max(MAX_NOTE_LENGTH, "field/note-too-long");
export const reasonSchema = noteSchema.min(1, "field/required");
export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^[A-Z0-9]{1,32}$/, "field/code");
export const emailSchema = z
  .string()
  .overwrite((text) => normalizeText(text).replace(/ /g, "").toLowerCase())
  .pipe(z.email("field/email"));
export const timeZoneSchema = z.enum(TIME_ZONES, "field/required");

export const rupiahSchema = createParserSchema(parseAmount);
export const positiveRupiahSchema = rupiahSchema.pipe(z.number().positive("rupiah/zero"));
/** Blank input is 0. */
export const optionalRupiahSchema = createParserSchema(parseAmount, 0);
export const phoneSchema = createParserSchema(normalizePhoneNumber);
/** Blank input is null. */
export const optionalPhoneSchema = createParserSchema(normalizePhoneNumber, null);

export const photoSchema = z.object(
  {
    id: idSchema,
    base64: z.base64().min(1).max(MAX_PHOTO_LENGTH, "photo/too-large"),
    thumbnailBase64: z.base64().min(1).max(MAX_THUMBNAIL_LENGTH, "photo/too-large"),
  },
  "photo/required",
);
