import { z } from "zod";
import { idSchema, noteSchema } from "../fieldSchemas.js";

export const REPORT_REASONS = ["scam", "impersonation", "prohibited", "other"];

export const listingReportSchema = z
  .object({
    productId: idSchema,
    reason: z.enum(REPORT_REASONS, "field/required"),
    note: noteSchema,
  })
  .refine(({ reason, note }) => reason !== "other" || note !== "", {
    path: ["note"],
    message: "field/required",
  });
