import { FieldValue } from "firebase-admin/firestore";
import { warn } from "firebase-functions/logger";
import { onRequest } from "firebase-functions/v2/https";
import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { credentialsKey } from "../shared/credentials.js";
import { applyReport } from "./checkouts.js";
import { checkoutCollection } from "./collections.js";
import { fetchGatewayReport, runWithGateway } from "./gateways.js";

const notificationSchema = z.object({
  order_id: z.string().max(50),
  transaction_id: z.string().regex(/^[\w-]{1,100}$/),
  status_code: z.string(),
  gross_amount: z.string(),
  signature_key: z.string(),
});

/** Stores the notification's transaction_id, which later requests need, and returns the checkout. */
async function addTransactionId(reference, { transaction_id }) {
  await reference.update({ gatewayTransactionIds: FieldValue.arrayUnion(transaction_id) });
  return toRecord(await reference.get());
}

/** Returns the HTTP status of the response. */
async function processNotification(notification) {
  const matches = await checkoutCollection
    .where("gatewayOrderId", "==", notification.order_id)
    .limit(1)
    .get();
  if (matches.empty) return 404;

  const [snapshot] = matches.docs;
  try {
    const isSigned = await runWithGateway(snapshot.data(), (gatewayClient) =>
      gatewayClient.hasValidSignature(notification),
    );
    if (!isSigned) return 401;
    const checkout = await addTransactionId(snapshot.ref, notification);
    // Notifications repeat and arrive out of order, so only the status API decides.
    await applyReport(checkout.id, await fetchGatewayReport(checkout));
    return 200;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    warn(`checkout ${snapshot.id} was not confirmed: ${error.message}`);
    // Midtrans retries a 503 four times, and a 500 only once.
    return 503;
  }
}

export const handleGatewayWebhook = onRequest(
  { secrets: [credentialsKey] },
  async (request, response) => {
    const { success, data } = notificationSchema.safeParse(request.body);
    response.sendStatus(success ? await processNotification(data) : 400);
  },
);
