import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { wageBaseSchema } from "../../../domain/wages/wageSchemas.js";
import { defineWageSave } from "./defineWageSave.js";

const schema = wageBaseSchema.extend({ staffId: idSchema, ...expectedRecordShape });

export const saveWageBase = defineWageSave(schema, async (transaction, input) => {
  const { staffId, expectedRecord, ...base } = input;
  const staff = await transaction.readStaff(staffId);
  const account = await transaction.readAccount(staff.id);
  assertExpectedRecord(account.base, expectedRecord, base);
  transaction.writeAccount(staff.id, { ...account, base });
});
