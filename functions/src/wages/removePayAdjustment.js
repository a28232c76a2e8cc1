import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { ADJUSTMENT_KINDS } from "../../../domain/wages/wageSchemas.js";
import { defineWageSave } from "./defineWageSave.js";

const schema = z.object({ staffId: idSchema, entryId: idSchema });

/** Removes a bonus or a deduction that no payslip includes. */
export const removePayAdjustment = defineWageSave(
  schema,
  async (transaction, { staffId, entryId }) => {
    const account = await transaction.readAccount(staffId);
    const entry = account.entries.find(({ id }) => id === entryId);
    if (!ADJUSTMENT_KINDS.includes(entry?.kind)) {
      throw new DomainError(
        "wages/adjustment-missing",
        `entryId ${entryId} is not an unpaid bonus or deduction`,
      );
    }
    const entries = account.entries.filter(({ id }) => id !== entryId);
    transaction.writeAccount(staffId, { ...account, entries });
  },
);
