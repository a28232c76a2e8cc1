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
import { expectRejection } from "../../support/errors.js";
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

test.each([12, 20])("rejects stock %i from a form that was opened before a sale", async (stock) => {
  const productId = await addProduct(seller, { stock: 10 });

  const save = saveProduct(seller.owner, { ...DETERGENT, productId, expectedStock: 12, stock });

  await expectRejection(save, "product/stock-changed");
});

test("a retried change of stock succeeds", async () => {
  const input = { ...DETERGENT, productId: await addProduct(seller), expectedStock: 5, stock: 20 };

  await saveProduct(seller.owner, input);
  await saveProduct(seller.owner, input);

  expect((await readDocument(`products/${input.productId}`)).stock).toBe(20);
});

test("an edit does not restore a removed listing", async () => {
  await expectRejection(addProduct(seller, { expectedStock: 5 }), "product/missing");
});

test("another seller cannot edit a product", async () => {
  const { owner } = await createTestBusiness({ gateway: "midtrans" });
  const productId = await addProduct(seller);

  await expectRejection(saveProduct(owner, { ...DETERGENT, productId }), "access/denied");
});

test("another seller cannot delete a product", async () => {
  const { owner } = await createTestBusiness({ gateway: "midtrans" });
  const productId = await addProduct(seller);

  await expectRejection(deleteProduct(owner, productId), "access/denied");
});

test("a business lists its 100th product, but not a 101st", async () => {
  const business = await createTestBusiness({ gateway: "midtrans" });
  const entries = Array.from({ length: 99 }, () => [
    `products/${createId()}`,
    { sellerBusinessId: business.id },
  ]);
  await seedDocuments(Object.fromEntries(entries));

  await addProduct(business);

  await expectRejection(addProduct(business), "product/limit");
});

test("a new photo keeps the thumbnail that an earlier purchase shows", async () => {
  const productId = await addProduct(seller, { photo: { ...createTestPhoto(), id: "old" } });
  await seedDocuments({
    [`purchases/${createId()}`]: { photoPath: `products/${productId}/photos/old` },
  });

  await saveProduct(seller.owner, {
    ...DETERGENT,
    productId,
    photo: { ...createTestPhoto(), id: "new" },
  });

  expect(await listImageIds(productId)).toEqual(["new", "new", "old"]);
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
