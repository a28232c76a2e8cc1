import {
  collection,
  doc,
  documentId,
  orderBy,
  query,
  serverTimestamp,
  where,
} from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { createProductFields, productSchema } from "../../domain/marketplace/product.js";
import { getPhotoPath } from "../../domain/photo.js";
import { deletePhoto, writePhoto } from "../photos.js";
import { whereSearchToken } from "../queryConstraints.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

function getProductCollection(client) {
  return collection(client.firestore, "products");
}

function queryNewestProducts(client, ...filters) {
  return query(getProductCollection(client), ...filters, orderBy("createdAt", "desc"));
}

export function getProductReference(client, productId) {
  return doc(getProductCollection(client), productId);
}

/** A blank `searchToken` matches every product. */
export function queryProducts(client, { searchToken }) {
  return queryNewestProducts(client, ...whereSearchToken(searchToken));
}

export function queryOwnProducts(client) {
  return queryNewestProducts(client, where("sellerBusinessId", "==", client.businessId));
}

export function queryProductsById(client, productIds) {
  return query(getProductCollection(client), where(documentId(), "in", productIds));
}

/** Makes `photo` (stored, unsaved or null) the only photo under `reference`, and returns its path. */
function replacePhoto(client, transaction, { reference, savedPath, photo }) {
  const photoPath = photo && (photo.path ?? getPhotoPath(reference.path, photo.id));
  // A stored photo is one that the form did not change.
  if (photo?.path || photoPath === savedPath) return savedPath;
  if (savedPath) deletePhoto(client, transaction, savedPath);
  return photo && writePhoto(client, transaction, reference, photo);
}

/**
 * Creates the product `productId`, or updates it when it exists. A `stock` equal to the form's
 * `initialStock` is not written, so that an edit never restores units sold in the meantime.
 */
export function saveProduct(client, { productId, initialStock, ...input }) {
  const reference = getProductReference(client, productId);
  const references = { product: reference, business: getBusinessDocument(client) };

  return runSave(client, references, (transaction, { product, business }) => {
    const { photo, ...terms } = parseInput(productSchema, input);
    if (!business.gateway) {
      throw new DomainError("gateway/not-connected", `business ${business.id} has no gateway`);
    }
    const savedPath = product?.photoPath ?? null;
    const fields = createProductFields(business, {
      ...terms,
      stock: product && terms.stock === initialStock ? product.stock : terms.stock,
      photoPath: replacePhoto(client, transaction, { reference, savedPath, photo }),
    });
    if (product) transaction.update(reference, fields);
    else transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
  });
}

export function deleteProduct(client, productId) {
  const reference = getProductReference(client, productId);

  return runSave(client, { product: reference }, (transaction, { product }) => {
    if (!product) return;
    if (product.photoPath) deletePhoto(client, transaction, product.photoPath);
    transaction.delete(reference);
  });
}
