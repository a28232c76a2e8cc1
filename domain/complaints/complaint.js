import { z } from "zod";
import { noteSchema, reasonSchema } from "../fieldSchemas.js";

export const COMPLAINT_STATUSES = ["open", "in_progress", "resolved"];
export const COMPLAINT_OUTCOMES = ["rewashed", "returned", "compensated", "explained"];

export const complaintSchema = z.object({ text: reasonSchema });

export const resolutionSchema = z.object({
  outcome: z.enum(COMPLAINT_OUTCOMES, "complaint/outcome-required"),
  outcomeNote: noteSchema.default(""),
});
