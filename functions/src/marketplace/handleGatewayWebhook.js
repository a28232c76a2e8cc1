import { warn } from "firebase-functions/logger";
import { onRequest } from "firebase-functions/v2/https";
import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { toRecord } from "../../../domain/record.js";
import { credentialsKey } from "../shared/credentials.js";
import { applyReport } from "./checkouts.js";
import { checkoutCollection } from "./collections.js";
import { loadGatewayClient } from "./gateways.js";

const notificationSchema = z.object({
  order_id: z.string().max(50),
  status_code: z.string(),
  gross_amount: z.string(),
  signature_key: z.string(),
});

/** Returns the HTTP status of the response. */
async function processNotification(notification) {
  const matches = await checkoutCollection
    .where("gatewayOrderId", "==", notification.order_id)
    .limit(1)
    .get();
  if (matches.empty) return 404;

  const checkout = toRecord(matches.docs[0]);
  try {
    const gatewayClient = await loadGatewayClient(checkout);
    if (!gatewayClient.hasValidSignature(notification)) return 401;
    // Notifications repeat and arrive out of order, so only the status API decides.
    await applyReport(checkout.id, await gatewayClient.fetchReport(checkout));
    return 200;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    warn(`checkout ${checkout.id} was not confirmed: ${error.message}`);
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
