import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { updateOwnCheckout } from "./checkouts.js";

const schema = checkoutIdSchema.extend({ isResolved: z.boolean(), expectedFlag: z.string() });

/** Records or takes back that the seller has fulfilled or refunded a sale with `expectedFlag`. */
export const setCheckoutFlagResolved = defineOperation(
  { schema, roles: OWNER_ROLES },
  ({ checkoutId, isResolved, expectedFlag }, { staff }) =>
    updateOwnCheckout(checkoutId, "sellerBusinessId", staff, ({ flag }) => {
      if (flag !== expectedFlag) {
        throw new DomainError(
          "checkout/flag-changed",
          `flag ${flag} of checkout ${checkoutId} differs from expectedFlag ${expectedFlag}`,
        );
      }
      return { hasOpenFlag: !isResolved };
    }),
);
