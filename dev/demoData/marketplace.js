import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/duration.js";
import { createCheckoutRecords } from "../../domain/marketplace/checkout.js";
import { createCheckoutChanges } from "../../domain/marketplace/fulfillment.js";
import { createProductFields } from "../../domain/marketplace/product.js";
import { writeCredential } from "../../functions/src/shared/credentials.js";
import { firestore, getBusinessReference } from "../../functions/src/shared/firebase.js";
import { writePhoto } from "../../functions/src/shared/photos.js";
import { DEMO_LOGINS } from "../demoLogins.js";
import { BUSINESSES } from "./catalog.js";
import { PRODUCTS } from "./products.js";
import { addTime } from "./support.js";

const CHECKOUTS = [
  {
    id: "purchase-pending",
    buyerId: "melati",
    quantities: { scale: 1 },
    status: "pending",
    ageHours: 2,
  },
  {
    id: "purchase-paid",
    buyerId: "melati",
    quantities: { detergent: 4, fragrance: 2 },
    status: "paid",
    ageHours: 50,
    shipment: { courier: "JNE Trucking", trackingNumber: "JT0000428813" },
  },
  {
    id: "purchase-failed",
    buyerId: "melati",
    quantities: { "steam-iron": 1 },
    status: "failed",
    ageHours: 170,
  },
  {
    id: "purchase-expired",
    buyerId: "melati",
    quantities: { softener: 6 },
    status: "expired",
    ageHours: 290,
  },
  {
    id: "sale-paid",
    buyerId: "kenanga",
    quantities: { basket: 3, hangers: 2 },
    status: "paid",
    ageHours: 5,
  },
  {
    id: "sale-flagged",
    buyerId: "kenanga",
    quantities: { "plastic-bags": 5 },
    status: "paid",
    flag: "stock_short",
    ageHours: 27,
  },
];

function findById(records, recordId) {
  return records.find(({ id }) => id === recordId);
}

function createSeller({ id, name, city }, sellerPhone) {
  return {
    id,
    name,
    city,
    sellerPhone,
    gateway: "midtrans",
    gatewayMode: "sandbox",
    isGatewayKeyRejected: false,
  };
}

const SELLERS = [
  createSeller(findById(BUSINESSES, "melati"), "+6281200000901"),
  createSeller(findById(BUSINESSES, "kenanga"), "+6281200000902"),
  createSeller({ id: "sentosa", name: "Sentosa Binatu", city: "Tangerang" }, "+6281200000903"),
];

function readImage(fileName) {
  return readFileSync(new URL(`productImages/${fileName}`, import.meta.url), "base64");
}

function writeSeller(batch, { id, ...fields }) {
  batch.set(getBusinessReference(id), fields, { merge: true });
  writeCredential(batch, id, "midtrans", { mode: "sandbox", serverKey: `SB-Mid-server-${id}` });
}

function writeProduct(batch, { id, sellerId, ...terms }, createdAt) {
  const reference = firestore.doc(`products/${id}`);
  const photoPath = writePhoto(batch, reference, {
    id: "main",
    base64: readImage(`${id}.jpg`),
    thumbnailBase64: readImage(`${id}.thumbnail.jpg`),
  });
  const fields = createProductFields(findById(SELLERS, sellerId), { ...terms, photoPath });
  batch.set(reference, { ...fields, createdAt });
  return { ...fields, id };
}

function createShipping(buyerId) {
  const { ownerId, branches } = findById(BUSINESSES, buyerId);
  return {
    recipientName: findById(DEMO_LOGINS, ownerId).name,
    phone: findById(SELLERS, buyerId).sellerPhone,
    address: branches[0].address,
  };
}

function writeCheckout(batch, plan, { products, now }) {
  const { id, buyerId, quantities, status, flag = null, shipment = null, ageHours } = plan;
  const createdAt = addTime(now, -ageHours * HOUR_MS);
  const lines = Object.entries(quantities).map(([productId, qty]) => ({
    product: findById(products, productId),
    qty,
  }));
  const { checkout, purchases } = createCheckoutRecords({
    checkoutId: id,
    gatewayOrderId: `LP-${createHash("sha256").update(id).digest("hex").slice(0, 16).toUpperCase()}`,
    buyer: findById(SELLERS, buyerId),
    seller: findById(SELLERS, lines[0].product.sellerBusinessId),
    lines,
    shipping: createShipping(buyerId),
    createdAt,
  });
  const payment = {
    transactionId: id,
    amountIdr: checkout.totalIdr,
    recordedAt: addTime(createdAt, 4 * MINUTE_MS),
  };

  const changes = createCheckoutChanges(checkout, {
    status,
    flag,
    hasOpenFlag: flag !== null,
    payment: status === "paid" ? payment : null,
    shipment: shipment && { ...shipment, shippedAt: addTime(createdAt, 20 * HOUR_MS) },
  });

  batch.set(firestore.doc(`checkouts/${id}`), { ...checkout, ...changes });
  purchases.forEach((purchase, index) => {
    batch.set(firestore.doc(`purchases/${id}-${index}`), { ...purchase, status, flag });
  });
}

export async function seedMarketplace({ now }) {
  const batch = firestore.batch();
  SELLERS.forEach((seller) => writeSeller(batch, seller));
  const products = PRODUCTS.map((product, index) =>
    writeProduct(batch, product, addTime(now, -(14 + index) * DAY_MS)),
  );
  CHECKOUTS.forEach((plan) => writeCheckout(batch, plan, { products, now }));
  await batch.commit();
}
