import { randomUUID } from "node:crypto";
import { countCorrectionSchema } from "../../../domain/cash/cashSessionSchemas.js";
import { planCountCorrection } from "../../../domain/cash/planCountCorrection.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { applyWrites } from "../shared/applyWrites.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { readCountedCash, readSessionRecords } from "./sessionRecords.js";

/** Corrects a mistyped opening amount or closing count. A repeat does nothing. */
export const correctCashCount = defineOperation(
  { schema: countCorrectionSchema, roles: CASHIER_ROLES },
  (input, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const businessReference = getBusinessReference(staff.businessId);
      const records = {
        staff,
        ...(await readSessionRecords(transaction, businessReference, input.sessionId)),
        ...(await readCountedCash(transaction, businessReference, input.sessionId)),
      };
      const writes = planCountCorrection(records, input, {
        sourceId: randomUUID(),
        at: new Date(),
      });
      applyWrites(transaction, staff.businessId, writes);
    }),
);
