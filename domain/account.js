import { z } from "zod";
import { emailSchema } from "./fieldSchemas.js";

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "field/required"),
});
