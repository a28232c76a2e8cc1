import { ALL_ROLES } from "../../../domain/roles.js";
import { pendingSaveSchema } from "../../../domain/saves/pendingSaveSchema.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readSaveOutcome } from "./readSaveOutcome.js";

export const readSave = defineOperation(
  { schema: pendingSaveSchema, roles: ALL_ROLES },
  (input, { staff }) => readSaveOutcome(staff, input),
);
