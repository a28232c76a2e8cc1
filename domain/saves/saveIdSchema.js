import { idSchema } from "../fieldSchemas.js";

// Ids that derive from a save id must also satisfy idSchema.
const MAX_SAVE_ID_LENGTH = 64;

export const saveIdSchema = idSchema.max(MAX_SAVE_ID_LENGTH);
