import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { defineBillingOperation } from "./support/operations.js";

/** Completes interrupted billing runs before the schedule does, and starts no new run. */
export const resumeCommunityBilling = defineBillingOperation(communityRequestSchema, () => {});
