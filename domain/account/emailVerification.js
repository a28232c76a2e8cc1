import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { emailSchema } from "../fieldSchemas.js";

export const emailCorrectionSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "field/required"),
});

/** `token` is the claims of an ID token. */
export function assertVerifiedEmail(token) {
  if (!token.email_verified) {
    throw new DomainError("account/email-unverified", "the token's email_verified is not true");
  }
}
