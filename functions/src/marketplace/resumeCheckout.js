import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readOwnCheckout } from "./checkouts.js";
import { runWithGateway } from "./gateways.js";
import { obtainPaymentUrl } from "./obtainPaymentUrl.js";

export const resumeCheckout = defineOperation(
  { schema: checkoutIdSchema, roles: OWNER_ROLES },
  async ({ checkoutId }, { staff }) => {
    const checkout = await readOwnCheckout(checkoutId, "buyerBusinessId", staff);
    // An existing page can outlive the key that is needed to confirm its payment.
    if (checkout.paymentPage)
      await runWithGateway(checkout, (gatewayClient) => gatewayClient.verifyKey());
    return { paymentUrl: await obtainPaymentUrl(checkout) };
  },
);
