import {
  setCheckoutFlagResolved,
  setCheckoutShipment,
} from "../../../data/marketplace/checkouts.js";
import { saveProduct } from "../../../data/marketplace/products.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { readDocument, seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { addProduct, DETERGENT } from "../../support/marketplace.js";

let seller;

beforeEach(async () => {
  seller = await createTestBusiness({ gateway: "midtrans" });
});

describe("a sale that was paid while stock was short", () => {
  let checkoutId;

  const readCheckout = () => readDocument(`checkouts/${checkoutId}`);
  const seedCheckout = (fields) => seedDocuments({ [`checkouts/${checkoutId}`]: fields });
  const setResolved = (isResolved) =>
    setCheckoutFlagResolved(seller.owner, { checkoutId, isResolved, expectedFlag: "stock_short" });

  function shipFromBlankForm(shipment) {
    const expectedRecord = { courier: "", trackingNumber: "" };
    return setCheckoutShipment(seller.owner, { checkoutId, shipment, expectedRecord });
  }

  beforeEach(() => {
    checkoutId = createId();
    return seedCheckout({
      sellerBusinessId: seller.id,
      status: "paid",
      flag: "stock_short",
      hasOpenFlag: true,
      awaitsShipment: true,
      shipment: null,
      receivedAt: null,
    });
  });

  test("awaits no shipment once it is marked as handled", async () => {
    await setResolved(true);

    expect(await readCheckout()).toMatchObject({ hasOpenFlag: false, awaitsShipment: false });
  });

  test("is open again when that mark is taken back", async () => {
    await setResolved(true);

    await setResolved(false);

    expect(await readCheckout()).toMatchObject({ hasOpenFlag: true, awaitsShipment: true });
  });

  test("is not marked as handled when its payment was reversed meanwhile", async () => {
    await seedCheckout({ flag: "reversed" });

    await expectRejection(setResolved(true), "checkout/flag-changed");
  });

  test("keeps a tracking number that another phone entered meanwhile", async () => {
    await shipFromBlankForm({ courier: "JNE", trackingNumber: "JN123" });

    await expect(shipFromBlankForm({ courier: "", trackingNumber: "" })).rejects.toMatchObject({
      code: "save/record-changed",
      details: { record: { trackingNumber: "JN123" } },
    });
  });

  test("accepts a repeat of its shipment", async () => {
    await shipFromBlankForm({ courier: "JNE", trackingNumber: "JN123" });
    const { shipment } = await readCheckout();

    await shipFromBlankForm({ courier: "JNE", trackingNumber: "JN123" });

    expect((await readCheckout()).shipment).toEqual(shipment);
  });
});

test("a listing's open form does not restore a price that another phone changed", async () => {
  const productId = await addProduct(seller);
  const form = { ...DETERGENT, productId, expectedRecord: DETERGENT, expectedStock: 5 };
  await saveProduct(seller.owner, { ...form, priceIdr: 95000 });

  await expect(saveProduct(seller.owner, { ...form, stock: 8 })).rejects.toMatchObject({
    code: "save/record-changed",
    details: { record: { priceIdr: 95000 } },
  });
});
