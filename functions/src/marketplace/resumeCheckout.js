import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { credentialsKey } from "../shared/credentials.js";
import { defineCallable } from "../shared/defineCallable.js";
import { obtainPaymentUrl, readOwnCheckout } from "./checkouts.js";

export const resumeCheckout = defineCallable(
  { schema: checkoutIdSchema, roles: OWNER_ROLES, secrets: [credentialsKey] },
  async ({ checkoutId }, { staff }) => {
    const checkout = await readOwnCheckout(checkoutId, "buyerBusinessId", staff);
    return { paymentUrl: await obtainPaymentUrl(checkout) };
  },
);
