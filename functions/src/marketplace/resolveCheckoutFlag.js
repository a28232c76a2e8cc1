import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readOwnCheckout } from "./checkouts.js";
import { checkoutCollection } from "./collections.js";

/** Records that the seller has fulfilled or refunded a flagged sale. */
export const resolveCheckoutFlag = defineOperation(
  { schema: checkoutIdSchema, roles: OWNER_ROLES },
  async ({ checkoutId }, { staff }) => {
    await readOwnCheckout(checkoutId, "sellerBusinessId", staff);
    await checkoutCollection.doc(checkoutId).update({ hasOpenFlag: false });
  },
);
