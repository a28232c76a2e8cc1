import { z } from "zod";
import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { assertPaid } from "../../../domain/marketplace/fulfillment.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { updateOwnCheckout } from "./checkouts.js";

/** Records or takes back the buyer's receipt, which does not wait for the seller's shipment. */
export const setCheckoutReceived = defineOperation(
  { schema: checkoutIdSchema.extend({ isReceived: z.boolean() }), roles: OWNER_ROLES },
  ({ checkoutId, isReceived }, { staff }) =>
    updateOwnCheckout(checkoutId, "buyerBusinessId", staff, (checkout) => {
      assertPaid(checkout);
      return { receivedAt: isReceived ? (checkout.receivedAt ?? new Date()) : null };
    }),
);
