import { DomainError } from "../../../domain/DomainError.js";
import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readOwnCheckout } from "./checkouts.js";
import { closeCheckout } from "./closeCheckout.js";

/** Sets every purchase of a pending checkout to failed. */
export const cancelPurchase = defineOperation(
  { schema: checkoutIdSchema, roles: OWNER_ROLES },
  async ({ checkoutId }, { staff }) => {
    const checkout = await readOwnCheckout(checkoutId, "buyerBusinessId", staff);
    const status =
      checkout.status === "pending" ? await closeCheckout(checkout, "cancelled") : checkout.status;
    if (status === "paid") {
      throw new DomainError("checkout/already-paid", `checkout ${checkoutId} is paid`);
    }
    if (status === "pending") {
      throw new DomainError(
        "checkout/cancel-rejected",
        `the gateway did not cancel checkout ${checkoutId}`,
      );
    }
  },
);
