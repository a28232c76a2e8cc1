import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { obtainPaymentUrl, readOwnCheckout } from "./checkouts.js";

export const resumeCheckout = defineOperation(
  { schema: checkoutIdSchema, roles: OWNER_ROLES },
  async ({ checkoutId }, { staff }) => {
    const checkout = await readOwnCheckout(checkoutId, "buyerBusinessId", staff);
    return { paymentUrl: await obtainPaymentUrl(checkout) };
  },
);
