import { FieldValue } from "firebase-admin/firestore";
import { ALL_ROLES } from "../../../domain/roles.js";
import { pendingSaveSchema } from "../../../domain/saves/pendingSaveSchema.js";
import { createDiscardedSaveFields } from "../../../domain/saves/saveRecord.js";
import { planCreate } from "../../../domain/writes.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readSaveOutcome } from "./readSaveOutcome.js";

// When the save commits after the read, the creation conflicts, and the next attempt finds it.
export const discardSave = defineOperation(
  { schema: pendingSaveSchema, roles: ALL_ROLES },
  (input, { staff }) =>
    commitOptimistically(staff.businessId, async () => {
      const outcome = await readSaveOutcome(staff, input);
      if (outcome) return { writes: [], result: outcome };

      const { saveId, operation } = input;
      const createdAt = FieldValue.serverTimestamp();
      const fields = createDiscardedSaveFields({ userId: staff.id, operation, createdAt });
      return { writes: [planCreate(`saves/${saveId}`, fields)], result: { status: fields.status } };
    }),
);
