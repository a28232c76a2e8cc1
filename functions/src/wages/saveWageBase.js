import { idSchema } from "../../../domain/fieldSchemas.js";
import { wageBaseSchema } from "../../../domain/wages/wageSchemas.js";
import { defineWageSave } from "./defineWageSave.js";

const schema = wageBaseSchema.extend({ staffId: idSchema });

export const saveWageBase = defineWageSave(schema, async (transaction, { staffId, ...base }) => {
  const staff = await transaction.readStaff(staffId);
  const account = await transaction.readAccount(staff.id);
  transaction.writeAccount(staff.id, { ...account, base });
});
