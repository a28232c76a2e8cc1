import { productIdSchema } from "../../../domain/marketplace/product.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { productCollection } from "./collections.js";
import { deleteProductPhoto, readOwnProduct } from "./products.js";

export const deleteProduct = defineOperation(
  { schema: productIdSchema, roles: OWNER_ROLES },
  ({ productId }, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const product = await readOwnProduct(transaction, productId, staff);
      if (product?.photoPath) await deleteProductPhoto(transaction, product.photoPath);
      transaction.delete(productCollection.doc(productId));
    }),
);
