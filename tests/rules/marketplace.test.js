import { getDocs, serverTimestamp } from "firebase/firestore";
import { queryCheckoutPurchases, queryLatestCheckout } from "../../data/marketplace/checkouts.js";
import {
  hideSeller,
  queryHiddenSellers,
  unhideSeller,
} from "../../data/marketplace/hiddenSellers.js";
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
    awaitsShipment: true,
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

function createProductAs(client) {
  return setAs(client, `products/${createId()}`, product);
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

  describe.each([
    ["creating a product", (client) => createProductAs(client)],
    ["changing a price", (client) => updateAs(client, productPath, { priceIdr: 1 })],
    ["deleting a product", (client) => deleteAs(client, productPath)],
    ["deleting a photo", (client) => deleteAs(client, product.photoPath)],
  ])("%s", (_, sendRequest) => {
    test.each(ACTOR_NAMES)("is denied for %s", async (name) => {
      await expectDenied(sendRequest(actors[name]));
    });
  });
});

describe("hiddenSellers", () => {
  const HIDDEN_SELLER = { sellerBusinessId: "kenanga", sellerName: "Kenanga Laundry" };

  beforeAll(() => hideSeller(actors.owner, HIDDEN_SELLER));

  describe.each([
    ["listing", (client) => getDocs(queryHiddenSellers(client))],
    ["hiding", (client) => hideSeller(client, HIDDEN_SELLER)],
    ["unhiding", (client) => unhideSeller(client, "sentosa")],
  ])("%s", (_, sendRequest) => {
    test("is allowed for the owner", async () => {
      await expectAllowed(sendRequest(actors.owner));
    });

    test.each(listActorsExcept("owner"))("is denied for %s", async (name) => {
      await expectDenied(sendRequest(actors[name]));
    });
  });

  test.each([{ sellerName: "" }, { extra: true }])("the owner cannot write %j", async (fields) => {
    await expectDenied(
      updateAs(actors.owner, `${business.path}/hiddenSellers/kenanga`, {
        ...fields,
        hiddenAt: serverTimestamp(),
      }),
    );
  });
});

test.each(ACTOR_NAMES)("%s cannot read a listing report", async (name) => {
  const path = `listingReports/${productId}_${business.id}`;

  await expectDenied(getAs(actors[name], path));
});

test.each(ACTOR_NAMES)("%s cannot write a listing report", async (name) => {
  const path = `listingReports/${productId}_${business.id}`;

  await expectDenied(setAs(actors[name], path, { productId }));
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
  ["seller", "unshipped", 1],
])("the %s's filter %s matches %i checkouts", async (party, filter, expectedCount) => {
  const client = party === "buyer" ? buyer.owner : actors.owner;

  expect((await getDocs(queryLatestCheckout(client, { party, filter }))).size).toBe(expectedCount);
});

test("the seller lists a checkout's purchases", async () => {
  const purchaseQuery = queryCheckoutPurchases(actors.owner, { party: "seller", checkoutId });

  expect((await getDocs(purchaseQuery)).size).toBe(1);
});
