import { idSchema } from "../../../domain/fieldSchemas.js";
import { addEntry } from "../../../domain/wages/wageAccount.js";
import { adjustmentSchema, dateSchema } from "../../../domain/wages/wageSchemas.js";
import { defineRecoverableWageSave } from "./defineWageSave.js";

const schema = adjustmentSchema.extend({ staffId: idSchema, date: dateSchema });

/** Adds a bonus or a deduction to the next payslip that ends on or after `date`. */
export const addPayAdjustment = defineRecoverableWageSave(
  "addPayAdjustment",
  schema,
  async (transaction, { saveId, staffId, ...details }) => {
    const staff = await transaction.readStaff(staffId);
    const account = await transaction.readAccount(staff.id);
    transaction.writeAccount(staff.id, addEntry(account, { ...details, id: saveId }));
  },
);
