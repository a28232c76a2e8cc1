import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { defineManagerCallable } from "./support/callables.js";

/** Stops future dues. Issued bills and credit do not change. */
export const endDuesPlan = defineManagerCallable(communityRequestSchema, (transaction) =>
  transaction.updateCommunity({ duesPlan: null, nextDuesPeriod: null }),
);
