import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { applyReport, readOwnCheckout } from "./checkouts.js";
import { fetchGatewayReport } from "./gateways.js";

/** Asks the gateway for the status, which recovers from a lost or delayed webhook. */
export const refreshCheckout = defineOperation(
  { schema: checkoutIdSchema, roles: OWNER_ROLES },
  async ({ checkoutId }, { staff }) => {
    const checkout = await readOwnCheckout(checkoutId, "buyerBusinessId", staff);
    return { status: await applyReport(checkoutId, await fetchGatewayReport(checkout)) };
  },
);
