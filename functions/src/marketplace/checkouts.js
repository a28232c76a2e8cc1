import { FieldValue } from "firebase-admin/firestore";
import { DomainError } from "../../../domain/DomainError.js";
import { getCheckoutTransition, getStockFlag } from "../../../domain/marketplace/checkoutStatus.js";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "../shared/firebase.js";
import { checkoutCollection, productCollection, purchaseCollection } from "./collections.js";
import { loadGatewayClient } from "./gateways.js";

function queryPurchases(checkoutId) {
  return purchaseCollection.where("checkoutId", "==", checkoutId);
}

/** Returns the checkout, provided that its `partyField` names the business of `staff`. */
export async function readOwnCheckout(checkoutId, partyField, staff) {
  const checkout = toRecord(await checkoutCollection.doc(checkoutId).get());
  if (checkout?.[partyField] !== staff.businessId) {
    throw new DomainError(
      "access/denied",
      `checkoutId ${checkoutId} does not have ${partyField} ${staff.businessId}`,
    );
  }
  return checkout;
}

/** Decrements each product that covers its purchase, and returns each purchase's flag. */
async function decrementStock(transaction, purchases) {
  const products = await transaction.getAll(
    ...purchases.map(({ productId }) => productCollection.doc(productId)),
  );
  return purchases.map((purchase, index) => {
    const product = products[index];
    // Another seller can create a product under the id of a deleted one.
    const isSameSeller = product.get("sellerBusinessId") === purchase.sellerBusinessId;
    const flag = getStockFlag(purchase, isSameSeller ? product.data() : null);
    if (!flag) transaction.update(product.ref, { stock: FieldValue.increment(-purchase.qty) });
    return flag;
  });
}

/** Applies a gateway's `report`, and returns the checkout's status. Repeating it changes nothing. */
export function applyReport(checkoutId, report) {
  const reference = checkoutCollection.doc(checkoutId);

  return firestore.runTransaction(async (transaction) => {
    const checkout = toRecord(await transaction.get(reference));
    const transition = getCheckoutTransition(checkout, report);
    if (!transition) return checkout.status;

    const { status, payment } = transition;
    const purchases = (await transaction.get(queryPurchases(checkoutId))).docs.map(toRecord);
    const flags =
      status === "paid" && !transition.flag
        ? await decrementStock(transaction, purchases)
        : purchases.map(() => transition.flag);
    purchases.forEach(({ id }, index) => {
      transaction.update(purchaseCollection.doc(id), { status, flag: flags[index] });
    });
    const flag = flags.find(Boolean) ?? null;
    transaction.update(reference, {
      status,
      flag,
      hasOpenFlag: flag !== null,
      ...(payment && { payment: { ...payment, recordedAt: FieldValue.serverTimestamp() } }),
    });
    return status;
  });
}

function assertPending({ id, status }) {
  if (status !== "pending") {
    throw new DomainError("checkout/not-pending", `checkout ${id} has status "${status}"`);
  }
}

/** Returns the URL of a pending checkout's payment page, which the first call creates. */
export async function obtainPaymentUrl(checkout) {
  assertPending(checkout);
  if (checkout.paymentPage) return checkout.paymentPage.url;

  const [gatewayClient, purchases] = await Promise.all([
    loadGatewayClient(checkout),
    queryPurchases(checkout.id).get(),
  ]);
  const paymentPage = await gatewayClient.createPaymentPage(checkout, purchases.docs.map(toRecord));
  const reference = checkoutCollection.doc(checkout.id);
  // The buyer may have cancelled meanwhile, and must then not receive a payable page.
  await firestore.runTransaction(async (transaction) => {
    assertPending(toRecord(await transaction.get(reference)));
    transaction.update(reference, { paymentPage });
  });
  return paymentPage.url;
}
