import { assertDropUnchanged, dropConfirmationSchema } from "../../../domain/cash/cashDrop.js";
import { parseInput, reasonSchema } from "../../../domain/fieldSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import {
  createResolution,
  DROP_INPUT_FIELDS,
  getDropReference,
  readCashDrop,
  writeDropDifference,
} from "./cashDrops.js";

/** Records the amount received, or corrects it with a reason. A repeat does nothing. */
export const confirmCashDrop = defineOperation(
  { schema: dropConfirmationSchema.extend(DROP_INPUT_FIELDS), roles: OWNER_ROLES },
  ({ dropId, expectedReceivedIdr, receivedIdr, reason }, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const { businessId } = staff;
      const cashDrop = await readCashDrop(transaction, businessId, dropId);
      if (cashDrop.receivedIdr === receivedIdr) return;
      assertDropUnchanged(cashDrop, expectedReceivedIdr);
      if (cashDrop.status === "confirmed") parseInput(reasonSchema, reason);

      writeDropDifference(transaction, businessId, cashDrop, { receivedIdr, reason });
      transaction.update(getDropReference(businessId, dropId), {
        status: "confirmed",
        receivedIdr,
        resolution: createResolution(staff, reason),
      });
    }),
);
