import { z } from "zod";
import { branchIdentitySchema } from "../branches/branch.js";
import { emailSchema, nameSchema } from "../fieldSchemas.js";
import { normalizeText } from "../text.js";

const MIN_PASSWORD_LENGTH = 8;

const passwordSchema = z.string().min(1, "field/required");
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, "auth/weak-password");

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const registrationSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const passwordResetSchema = z.object({ email: emailSchema });
export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});

export const profileSchema = z.object({ name: nameSchema });
export const businessProfileSchema = z.object({ name: nameSchema, city: nameSchema });
export const newBusinessSchema = businessProfileSchema.extend({
  ownerName: nameSchema,
  branch: branchIdentitySchema,
});

/** Ignores letter case, spacing, and the curly apostrophes that some keyboards substitute. */
export function matchesConfirmation(typedText, expectedText) {
  const normalizeConfirmation = (text) => normalizeText(text).toLowerCase().replace(/[‘’]/g, "'");
  return normalizeConfirmation(typedText) === normalizeConfirmation(expectedText);
}

export function createAccountDeletionSchema(expectedText) {
  return z.object({
    password: passwordSchema,
    confirmation: z
      .string()
      .refine((text) => matchesConfirmation(text, expectedText), "account/confirmation-mismatch"),
  });
}
