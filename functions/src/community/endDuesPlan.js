import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { defineManagerOperation } from "./support/operations.js";

/** Stops future dues. Issued bills and credit do not change. */
export const endDuesPlan = defineManagerOperation(communityRequestSchema, (transaction) =>
  transaction.updateCommunity({ duesPlan: null, nextDuesPeriod: null }),
);
