import { randomBytes } from "node:crypto";
import { warn } from "firebase-functions/logger";
import { DomainError } from "../../../domain/DomainError.js";
import {
  assertCanCheckOut,
  checkoutSchema,
  createCheckoutRecords,
} from "../../../domain/marketplace/checkout.js";
import { toRecord } from "../../../domain/record.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { writeSaveOnce } from "../shared/saves.js";
import { readOwnCheckout } from "./checkouts.js";
import { checkoutCollection, productCollection, purchaseCollection } from "./collections.js";
import { assertCanAcceptPayments } from "./gateways.js";
import { obtainPaymentUrl } from "./obtainPaymentUrl.js";

// A buyer who could choose this id could name an order that the seller was already paid for.
function generateGatewayOrderId() {
  return `LP-${randomBytes(8).toString("hex").toUpperCase()}`;
}

async function writeCheckout(transaction, input, buyerBusinessId) {
  const { saveId: checkoutId, expectedTotalIdr, shipping } = input;
  const [checkoutSnapshot, ...products] = await transaction.getAll(
    checkoutCollection.doc(checkoutId),
    ...input.lines.map(({ productId }) => productCollection.doc(productId)),
  );
  if (checkoutSnapshot.exists) {
    throw new DomainError("access/denied", `checkout ${checkoutId} belongs to another save`);
  }

  const lines = input.lines.map((line, index) => ({
    ...line,
    product: toRecord(products[index]),
  }));
  assertCanCheckOut({ lines, buyerBusinessId, expectedTotalIdr });
  const { sellerBusinessId, gateway } = lines[0].product;
  const businesses = await transaction.getAll(
    getBusinessReference(buyerBusinessId),
    getBusinessReference(sellerBusinessId),
  );
  const [buyer, seller] = businesses.map(toRecord);
  assertCanAcceptPayments(seller, gateway);

  const { checkout, purchases } = createCheckoutRecords({
    checkoutId,
    gatewayOrderId: generateGatewayOrderId(),
    buyer,
    seller,
    lines,
    shipping,
    createdAt: new Date(),
  });
  transaction.create(checkoutSnapshot.ref, checkout);
  purchases.forEach((purchase, index) => {
    // Queries return documents by id, so the padded index keeps the cart's order.
    const purchaseId = `${checkout.gatewayOrderId}-${String(index).padStart(2, "0")}`;
    transaction.create(purchaseCollection.doc(purchaseId), purchase);
  });
}

/** Writes pending purchases, and returns `{ paymentUrl }`, or `{ pageError }` without a page. */
export const createCheckout = defineOperation(
  { schema: checkoutSchema, roles: OWNER_ROLES },
  async (input, { staff }) => {
    await firestore.runTransaction((transaction) =>
      writeSaveOnce(transaction, { staff, operation: "createCheckout", input }, () =>
        writeCheckout(transaction, input, staff.businessId),
      ),
    );
    const checkout = await readOwnCheckout(input.saveId, "buyerBusinessId", staff);
    try {
      return { paymentUrl: await obtainPaymentUrl(checkout) };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      warn(`checkout ${checkout.id} has no payment page: ${error.message}`);
      return { pageError: { code: error.code, details: error.details } };
    }
  },
);
