import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";
import { assertVerifiedEmail } from "../../../domain/account/emailVerification.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import {
  assertStockUnchanged,
  createProductFields,
  MAX_LISTING_COUNT,
  productIdSchema,
  productSchema,
  toTitleKey,
} from "../../../domain/marketplace/product.js";
import { getPhotoPath } from "../../../domain/photo.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { writePhoto } from "../shared/photos.js";
import { productCollection, queryRemovedListings, querySellerProducts } from "./collections.js";
import { createMissingProductError, deleteProductPhoto, readOwnProduct } from "./products.js";

const inputSchema = productSchema.extend({
  ...productIdSchema.shape,
  ...expectedRecordShape,
  expectedStock: z.int().nullable().default(null),
});

async function assertBelowListingLimit(transaction, businessId) {
  const { count } = (await transaction.get(querySellerProducts(businessId).count())).data();
  if (count >= MAX_LISTING_COUNT) {
    throw new DomainError("product/limit", `businessId ${businessId} has ${count} products`, {
      limit: MAX_LISTING_COUNT,
    });
  }
}

async function assertTitleNotRemoved(transaction, businessId, title) {
  const { docs } = await transaction.get(queryRemovedListings(businessId));
  const removal = docs.find((snapshot) => toTitleKey(snapshot.get("title")) === toTitleKey(title));
  if (removal) {
    throw new DomainError("product/removed", `title matches the removed product ${removal.id}`);
  }
}

/** Makes `photo` (stored, unsaved or null) the photo under `reference`, and returns its path. */
async function replacePhoto(transaction, { reference, savedPath, photo }) {
  const photoPath = photo?.id ? getPhotoPath(reference.path, photo.id) : null;
  // A stored photo is one that the form did not change.
  if (photo?.path || photoPath === savedPath) return savedPath;
  if (savedPath) await deleteProductPhoto(transaction, savedPath);
  return photoPath && writePhoto(transaction, reference, photo);
}

/** `expectedStock` is the stock that an edit's form started from, and null for a new product. */
export const saveProduct = defineOperation(
  { schema: inputSchema, roles: OWNER_ROLES },
  ({ productId, expectedRecord, expectedStock, photo, ...terms }, { staff, token }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = productCollection.doc(productId);
      const business = toRecord(await transaction.get(getBusinessReference(staff.businessId)));
      const product = await readOwnProduct(transaction, productId, staff);
      if (!business.gateway) {
        throw new DomainError("gateway/not-connected", `business ${business.id} has no gateway`);
      }
      if (expectedStock !== null) {
        if (!product) throw createMissingProductError(productId);
        const { stock, ...otherTerms } = terms;
        assertExpectedRecord(product, expectedRecord, otherTerms);
        assertStockUnchanged(product, { expectedStock, stock });
      }
      if (!product) {
        assertVerifiedEmail(token);
        await assertBelowListingLimit(transaction, business.id);
      }
      if (terms.title !== product?.title) {
        await assertTitleNotRemoved(transaction, business.id, terms.title);
      }

      const savedPath = product?.photoPath ?? null;
      const photoPath = await replacePhoto(transaction, { reference, savedPath, photo });
      const fields = createProductFields(business, { ...terms, photoPath });
      if (product) transaction.update(reference, fields);
      else transaction.create(reference, { ...fields, createdAt: FieldValue.serverTimestamp() });
    }),
);
