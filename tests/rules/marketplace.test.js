import { getDocs, serverTimestamp } from "firebase/firestore";
import { queryCheckoutPurchases, queryLatestCheckout } from "../../data/marketplace/checkouts.js";
import { queryProductsById } from "../../data/marketplace/products.js";
import { createTestBusiness } from "../support/business.js";
import { createId } from "../support/clients.js";
import { readDocument, seedDocuments } from "../support/database.js";
import { addProduct, createTestPhoto } from "../support/marketplace.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  OVERSIZED_ID,
  setAs,
  updateAs,
} from "../support/rules.js";

const NON_READERS = ["inactiveCashier", "signedOut"];

let business;
let actors;
let buyer;
let productId;
let productPath;
let product;
let checkoutId;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  buyer = await createTestBusiness({ gateway: "midtrans" });
  checkoutId = createId();
  const sale = {
    checkoutId,
    buyerBusinessId: buyer.id,
    sellerBusinessId: business.id,
    status: "pending",
    hasOpenFlag: true,
    createdAt: new Date(),
  };
  await seedDocuments({
    [business.path]: { gateway: "midtrans" },
    [`checkouts/${checkoutId}`]: sale,
    [`purchases/${checkoutId}`]: sale,
  });
  productPath = `products/${await addProduct(business, { photo: createTestPhoto() })}`;
  ({ id: productId, ...product } = await readDocument(productPath));
});

function createProductAs(client, { id = createId(), ...overrides } = {}) {
  const fields = { ...product, photoPath: null, createdAt: serverTimestamp(), ...overrides };
  return setAs(client, `products/${id}`, fields);
}

describe("products", () => {
  describe.each([
    ["reading a product", (client) => getAs(client, productPath)],
    [
      "listing products by id",
      (client) => getDocs(queryProductsById(client, [productId, "deleted"])),
    ],
    ["reading a photo", (client) => getAs(client, product.photoPath)],
  ])("%s", (_, sendRequest) => {
    test.each(listActorsExcept(...NON_READERS))("is allowed for %s", async (name) => {
      await expectAllowed(sendRequest(actors[name]));
    });

    test.each(NON_READERS)("is denied for %s", async (name) => {
      await expectDenied(sendRequest(actors[name]));
    });
  });

  test("the seller's owner creates a product", async () => {
    await expectAllowed(createProductAs(actors.owner));
  });

  describe.each([
    ["creating a product", (client) => createProductAs(client)],
    ["changing a price", (client) => updateAs(client, productPath, { priceIdr: 1 })],
    ["deleting a product", (client) => deleteAs(client, productPath)],
    ["deleting a photo", (client) => deleteAs(client, product.photoPath)],
  ])("%s", (_, sendRequest) => {
    test.each(listActorsExcept("owner"))("is denied for %s", async (name) => {
      await expectDenied(sendRequest(actors[name]));
    });
  });

  test("another seller cannot take a product", async () => {
    await expectDenied(updateAs(buyer.owner, productPath, { sellerBusinessId: buyer.id }));
  });

  test("the seller cannot give a product to another seller", async () => {
    await expectDenied(updateAs(actors.owner, productPath, { sellerBusinessId: buyer.id }));
  });

  test.each(["midtrans", null])(
    "a business without a gateway cannot create a product with gateway %s",
    async (gateway) => {
      const { id, owner } = await createTestBusiness();

      await expectDenied(createProductAs(owner, { sellerBusinessId: id, gateway }));
    },
  );

  test("a product cannot have an oversized id", async () => {
    await expectDenied(createProductAs(actors.owner, { id: OVERSIZED_ID }));
  });

  test.each([
    ["no search tokens", []],
    ["400 search tokens", Array(400).fill("x")],
    ["4,000 characters of search tokens", ["x".repeat(2000), "y".repeat(2000)]],
  ])("a product can have %s", async (_, searchTokens) => {
    await expectAllowed(createProductAs(actors.owner, { searchTokens }));
  });

  test.each([
    ["401 search tokens", Array(401).fill("x")],
    ["4,001 characters of search tokens", ["x".repeat(2000), "y".repeat(2001)]],
    ["a number as a search token", ["x", 1]],
    ["a map as a search token", ["x", { text: "y" }]],
  ])("a product cannot have %s", async (_, searchTokens) => {
    await expectDenied(createProductAs(actors.owner, { searchTokens }));
  });

  test.each([
    { priceIdr: 0 },
    { stock: -1 },
    { stock: 1.5 },
    { title: "" },
    { sellerName: "Toko Lain" },
    { photoPath: "products/other/photos/1" },
    { description: "x".repeat(501) },
    { createdAt: new Date("2099-01-01") },
    { extra: true },
  ])("the owner cannot write invalid fields (%#)", async (fields) => {
    await expectDenied(updateAs(actors.owner, productPath, fields));
  });

  test("the owner cannot store a photo that the product does not name", async () => {
    const image = { base64: "AAAA", takenAt: serverTimestamp() };

    await expectDenied(setAs(actors.owner, `${productPath}/photos/extra`, image));
  });
});

describe.each(["checkouts", "purchases"])("%s", (collection) => {
  test("the buyer's owner reads one", async () => {
    await expectAllowed(getAs(buyer.owner, `${collection}/${checkoutId}`));
  });

  test("the seller's owner reads one", async () => {
    await expectAllowed(getAs(actors.owner, `${collection}/${checkoutId}`));
  });

  test.each(listActorsExcept("owner"))("%s cannot read one", async (name) => {
    await expectDenied(getAs(actors[name], `${collection}/${checkoutId}`));
  });

  test("an owner cannot list all of them", async () => {
    await expectDenied(listAs(actors.owner, collection));
  });

  test.each(ACTOR_NAMES)("%s cannot mark one paid", async (name) => {
    await expectDenied(updateAs(actors[name], `${collection}/${checkoutId}`, { status: "paid" }));
  });

  test("the buyer cannot create one", async () => {
    const fields = { buyerBusinessId: buyer.id, status: "paid" };

    await expectDenied(setAs(buyer.owner, `${collection}/${createId()}`, fields));
  });

  test("the buyer cannot mark one paid", async () => {
    await expectDenied(updateAs(buyer.owner, `${collection}/${checkoutId}`, { status: "paid" }));
  });

  test("the buyer cannot delete one", async () => {
    await expectDenied(deleteAs(buyer.owner, `${collection}/${checkoutId}`));
  });
});

test.each([
  ["buyer", "all", 1],
  ["buyer", "pending", 1],
  ["seller", "all", 1],
  ["seller", "paid", 0],
  ["seller", "flagged", 1],
])("the %s's filter %s matches %i checkouts", async (party, filter, expectedCount) => {
  const client = party === "buyer" ? buyer.owner : actors.owner;

  expect((await getDocs(queryLatestCheckout(client, { party, filter }))).size).toBe(expectedCount);
});

test("the seller lists a checkout's purchases", async () => {
  const purchaseQuery = queryCheckoutPurchases(actors.owner, { party: "seller", checkoutId });

  expect((await getDocs(purchaseQuery)).size).toBe(1);
});
