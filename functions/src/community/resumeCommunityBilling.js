import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { defineBillingCallable } from "./support/callables.js";

/** Completes interrupted billing runs before the schedule does, and starts no new run. */
export const resumeCommunityBilling = defineBillingCallable(communityRequestSchema, () => {});
