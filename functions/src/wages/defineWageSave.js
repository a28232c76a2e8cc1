import { OWNER_ROLES } from "../../../domain/roles.js";
import { saveIdSchema } from "../../../domain/saves/saveIdSchema.js";
import { defineOperation } from "../shared/defineOperation.js";
import { writeSaveOnce } from "../shared/saves.js";
import { WageTransaction } from "./WageTransaction.js";

/** Returns an owner's operation that runs `write(transaction, input, owner)` in a WageTransaction. */
export function defineWageSave(schema, write) {
  return defineOperation({ schema, roles: OWNER_ROLES }, (input, { staff: owner }) =>
    WageTransaction.run(owner.businessId, (transaction) => write(transaction, input, owner)),
  );
}

/** Like defineWageSave, but commits once for each `input.saveId`; a repeat returns the stored result. */
export function defineRecoverableWageSave(operation, schema, write) {
  return (auth, rawInput) => {
    const runOperation = defineWageSave(
      schema.extend({ saveId: saveIdSchema }),
      (transaction, input, owner) =>
        writeSaveOnce(
          transaction.adminTransaction,
          { staff: owner, operation, input: rawInput },
          () => write(transaction, input, owner),
        ),
    );
    return runOperation(auth, rawInput);
  };
}
