import { getDocs } from "firebase/firestore";
import {
  deleteProduct,
  queryOwnProducts,
  queryProducts,
  saveProduct,
} from "../../../data/marketplace/products.js";
import { toSearchToken } from "../../../domain/search.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { readCollection, readDocument, seedDocuments } from "../../support/database.js";
import { addProduct, createTestPhoto, DETERGENT } from "../../support/marketplace.js";

let seller;

beforeAll(async () => {
  seller = await createTestBusiness({ gateway: "midtrans" });
});

async function listImageIds(productId) {
  const photos = await readCollection(`products/${productId}/photos`);
  const thumbnails = await readCollection(`products/${productId}/thumbnails`);
  return [...photos, ...thumbnails].map(({ id }) => id);
}

async function listIds(productQuery) {
  return (await getDocs(productQuery)).docs.map(({ id }) => id);
}

test("a search matches the start of any word, in any letter case", async () => {
  const word = `merek${createId()}`;
  const productId = await addProduct(seller, { title: `Parfum ${word}` });

  const searchToken = toSearchToken(` ${word.slice(0, 14).toUpperCase()}`);

  expect(await listIds(queryProducts(seller.owner, { searchToken }))).toEqual([productId]);
});

test("a seller's list omits other sellers' products", async () => {
  const otherSeller = await createTestBusiness({ gateway: "midtrans" });
  await addProduct(seller);
  const productId = await addProduct(otherSeller);

  expect(await listIds(queryOwnProducts(otherSeller.owner))).toEqual([productId]);
});

test.each([
  [5, 3],
  [20, 20],
])("saving stock %i in a form opened before a sale gives %i", async (stock, expectedStock) => {
  const productId = await addProduct(seller, { stock: 5 });
  await seedDocuments({ [`products/${productId}`]: { stock: 3 } });

  await saveProduct(seller.owner, { ...DETERGENT, productId, initialStock: 5, stock });

  expect((await readDocument(`products/${productId}`)).stock).toBe(expectedStock);
});

test("a retried photo replacement leaves only the new photo", async () => {
  const productId = await addProduct(seller, { photo: createTestPhoto() });
  const input = { ...DETERGENT, productId, photo: { ...createTestPhoto(), id: "new" } };

  await saveProduct(seller.owner, input);
  await saveProduct(seller.owner, input);

  expect(await listImageIds(productId)).toEqual(["new", "new"]);
});

test("a deleted product leaves no photo", async () => {
  const productId = await addProduct(seller, { photo: createTestPhoto() });

  await deleteProduct(seller.owner, productId);

  expect(await listImageIds(productId)).toEqual([]);
});

test("a business without a gateway is told to connect one", async () => {
  await expect(addProduct(await createTestBusiness())).rejects.toMatchObject({
    code: "gateway/not-connected",
  });
});
