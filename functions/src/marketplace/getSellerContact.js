import { productIdSchema } from "../../../domain/marketplace/product.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { getBusinessReference } from "../shared/firebase.js";
import { requireProduct } from "./products.js";

/** A product does not store its seller's phone, so that listing the products yields no numbers. */
export const getSellerContact = defineOperation(
  { schema: productIdSchema, roles: OWNER_ROLES },
  async ({ productId }) => {
    const { sellerBusinessId } = await requireProduct(productId);
    return { phone: (await getBusinessReference(sellerBusinessId).get()).get("sellerPhone") };
  },
);
