import { DomainError } from "../../../domain/DomainError.js";
import { assertInStock } from "../../../domain/marketplace/checkout.js";
import { toRecord } from "../../../domain/record.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { readPurchasedProducts, readPurchases } from "./checkouts.js";
import { checkoutCollection } from "./collections.js";
import { assertCanAcceptPayments, runWithGateway } from "./gateways.js";

function assertPending({ id, status }) {
  if (status !== "pending") {
    throw new DomainError("checkout/not-pending", `checkout ${id} has status "${status}"`);
  }
}

/** Returns the checkout's purchases, provided that its seller can still sell all of them. */
async function readPayablePurchases(transaction, checkout) {
  const purchases = await readPurchases(transaction, checkout.id);
  const [products, seller] = await Promise.all([
    readPurchasedProducts(transaction, purchases),
    transaction.get(getBusinessReference(checkout.sellerBusinessId)),
  ]);
  purchases.forEach((purchase, index) => assertInStock({ ...purchase, product: products[index] }));
  assertCanAcceptPayments(toRecord(seller), checkout.gateway);
  return purchases;
}

/** Checks the stock, and returns the URL of the payment page, which the first call creates. */
export async function obtainPaymentUrl(checkout) {
  assertPending(checkout);
  const purchases = await firestore.runTransaction(
    (transaction) => readPayablePurchases(transaction, checkout),
    { readOnly: true },
  );
  if (checkout.paymentPage) return checkout.paymentPage.url;

  const paymentPage = await runWithGateway(checkout, (gatewayClient) =>
    gatewayClient.createPaymentPage(checkout, purchases),
  );
  const reference = checkoutCollection.doc(checkout.id);
  // The buyer may have cancelled meanwhile, and must then not receive a payable page.
  await firestore.runTransaction(async (transaction) => {
    assertPending(toRecord(await transaction.get(reference)));
    transaction.update(reference, { paymentPage });
  });
  return paymentPage.url;
}
