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

function createProductAs(client, overrides) {
  const fields = { ...product, photoPath: null, createdAt: serverTimestamp(), ...overrides };
  return setAs(client, `products/${createId()}`, fields);
}

describe("products", () => {
  test.each(listActorsExcept(...NON_READERS))("%s reads a product and its photo", async (name) => {
    await expectAllowed(getDocs(queryProductsById(actors[name], [productId, "deleted"])));
    await expectAllowed(getAs(actors[name], product.photoPath));
  });

  test.each(NON_READERS)("%s cannot read a product or its photo", async (name) => {
    await expectDenied(getAs(actors[name], productPath));
    await expectDenied(getAs(actors[name], product.photoPath));
  });

  test("the seller's owner creates a product", async () => {
    await expectAllowed(createProductAs(actors.owner));
  });

  test.each(listActorsExcept("owner"))("%s cannot write the seller's products", async (name) => {
    await expectDenied(createProductAs(actors[name]));
    await expectDenied(updateAs(actors[name], productPath, { priceIdr: 1 }));
    await expectDenied(deleteAs(actors[name], productPath));
    await expectDenied(deleteAs(actors[name], product.photoPath));
  });

  test("neither seller can move a product to the other", async () => {
    await expectDenied(updateAs(buyer.owner, productPath, { sellerBusinessId: buyer.id }));
    await expectDenied(updateAs(actors.owner, productPath, { sellerBusinessId: buyer.id }));
  });

  test("a business cannot list a product or set its gateway without the server", async () => {
    const { id, path, owner } = await createTestBusiness();

    await expectDenied(updateAs(owner, path, { gateway: "midtrans" }));
    await expectDenied(createProductAs(owner, { sellerBusinessId: id }));
    await expectDenied(createProductAs(owner, { sellerBusinessId: id, gateway: null }));
  });

  test.each([
    { priceIdr: 0 },
    { stock: -1 },
    { stock: 1.5 },
    { title: "" },
    { sellerName: "Toko Lain" },
    { photoPath: "products/other/photos/1" },
    { searchTokens: ["x".repeat(1101)] },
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
  test("the buyer's and the seller's owner read one", async () => {
    await expectAllowed(getAs(buyer.owner, `${collection}/${checkoutId}`));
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

  test("the buyer cannot write one", async () => {
    const fields = { buyerBusinessId: buyer.id, status: "paid" };

    await expectDenied(setAs(buyer.owner, `${collection}/${createId()}`, fields));
    await expectDenied(updateAs(buyer.owner, `${collection}/${checkoutId}`, fields));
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
