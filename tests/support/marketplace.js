import { getDocs } from "firebase/firestore";
import {
  connectGateway,
  createCheckout,
  queryCheckoutPurchases,
} from "../../data/marketplace/checkouts.js";
import { saveProduct } from "../../data/marketplace/products.js";
import { SAMPLE_PHOTO_BASE64 } from "../../dev/fakes/samplePhoto.js";
import { toRecord } from "../../domain/record.js";
import { createTestBusiness } from "./business.js";
import { createId } from "./clients.js";
import { readDocument } from "./database.js";
import { submitPaymentPage } from "./paymentGateway.js";

export const DETERGENT = {
  title: "Deterjen cair 5 liter",
  description: "",
  priceIdr: 85000,
  stock: 5,
  photo: null,
};
export const SHIPPING = {
  recipientName: "Dewi",
  phone: "+6281200000142",
  address: "Jl. Tebet Raya No. 45",
};

export function createTestPhoto() {
  return { id: createId(), base64: SAMPLE_PHOTO_BASE64, thumbnailBase64: SAMPLE_PHOTO_BASE64 };
}

export function createConnection(overrides) {
  return {
    gateway: "midtrans",
    mode: "sandbox",
    serverKey: `SB-Mid-server-${createId()}`,
    sellerPhone: "0812 0000 0777",
    ...overrides,
  };
}

/** Returns a test business that is connected to the fake gateway, with its `serverKey`. */
export async function createSeller() {
  const business = await createTestBusiness({ name: "Kenanga Laundry" });
  const connection = createConnection();
  await connectGateway(business.owner, connection);
  return { ...business, serverKey: connection.serverKey };
}

/** Lists DETERGENT with `overrides`, and returns the product's id. */
export async function addProduct(seller, overrides) {
  const productId = createId();
  await saveProduct(seller.owner, { ...DETERGENT, ...overrides, productId });
  return productId;
}

/** Checks out `qty` of a product at DETERGENT's price. `overrides` go to createCheckout. */
export async function startCheckout(buyer, productId, { qty = 2, ...overrides } = {}) {
  const input = {
    saveId: createId(),
    lines: [{ productId, qty }],
    expectedTotalIdr: DETERGENT.priceIdr * qty,
    shipping: SHIPPING,
    ...overrides,
  };
  const { paymentUrl } = await createCheckout(buyer, input);
  return { buyer, productId, checkoutId: input.saveId, paymentUrl };
}

/** Returns the id of `buyer`'s paid checkout of 2 units. */
export async function addPaidCheckout(buyer, productId) {
  const { checkoutId, paymentUrl } = await startCheckout(buyer, productId);
  await submitPaymentPage(paymentUrl);
  return checkoutId;
}

export async function listPurchases({ buyer, checkoutId }) {
  const purchases = await getDocs(queryCheckoutPurchases(buyer, { party: "buyer", checkoutId }));
  return purchases.docs.map(toRecord);
}

/** Returns the status and flag of the purchase of `sale.productId`, and that product's stock. */
export async function readOutcome(sale) {
  const purchases = await listPurchases(sale);
  const { status, flag } = purchases.find(({ productId }) => productId === sale.productId);
  const product = await readDocument(`products/${sale.productId}`);
  return { status, flag, stock: product?.stock };
}
