import { saveProduct } from "../../../data/marketplace/products.js";
import { deleteBusinessProducts } from "../../../functions/src/marketplace/businessDeletion.js";
import { allowListing, removeListing } from "../../../functions/src/marketplace/moderation.js";
import { createTestBusiness } from "../../support/business.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { addProduct, DETERGENT } from "../../support/marketplace.js";
import { deleteAs, expectDenied, getAs } from "../../support/rules.js";

let seller;
let removedId;

beforeEach(async () => {
  seller = await createTestBusiness({ gateway: "midtrans" });
  removedId = await addProduct(seller);
  await removeListing(removedId);
});

async function expectListed(productId) {
  expect(await readDocument(`products/${productId}`)).toMatchObject({
    title: "Deterjen cair 5 liter",
  });
}

test.each(["Deterjen cair 5 liter", "5 LITER, deterjen  cair!"])(
  "its seller cannot post it again as %s",
  (title) => expectRejection(addProduct(seller, { title }), "product/removed"),
);

test("its seller cannot give another listing its title", async () => {
  const productId = await addProduct(seller, { title: "Pewangi" });

  await expectRejection(
    saveProduct(seller.owner, { ...DETERGENT, productId, expectedStock: 5 }),
    "product/removed",
  );
});

test("another seller can use its title", async () => {
  const otherSeller = await createTestBusiness({ gateway: "midtrans" });

  await expectListed(await addProduct(otherSeller));
});

test("a mistaken removal can be lifted", async () => {
  await allowListing(removedId);

  await expectListed(await addProduct(seller));
});

test("its seller can neither read nor delete its record", async () => {
  await expectDenied(getAs(seller.owner, `removedListings/${removedId}`));
  await expectDenied(deleteAs(seller.owner, `removedListings/${removedId}`));
});

test("its record is erased with the seller's business", async () => {
  await deleteBusinessProducts(seller.id);

  expect(await readDocument(`removedListings/${removedId}`)).toBeNull();
});
