import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { defineAdminOperation } from "./support/operations.js";

/** Stops future dues. Issued bills and credit do not change. */
export const endDuesPlan = defineAdminOperation(communityRequestSchema, (transaction) =>
  transaction.updateCommunity({ duesPlan: null, nextDuesPeriod: null }),
);
