import { warn } from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/v2/scheduler";
import { splitIntoChunks } from "../../../domain/collections.js";
import { toRecord } from "../../../domain/record.js";
import { credentialsKey } from "../shared/credentials.js";
import { applyReport } from "./checkouts.js";
import { closeCheckout } from "./closeCheckout.js";
import { checkoutCollection } from "./collections.js";
import { isUnusableKeyError } from "./gateways.js";

const MAX_CHECKOUTS_PER_RUN = 200;
const CONCURRENCY = 10;

async function expireCheckout(checkout) {
  try {
    await closeCheckout(checkout, "expired");
  } catch (error) {
    if (isUnusableKeyError(error)) await applyReport(checkout.id, { state: "unknown" });
    else warn(`checkout ${checkout.id} stays pending until the next run: ${error.message}`);
  }
}

export const expirePurchases = onSchedule(
  { schedule: "every 15 minutes", timeoutSeconds: 540, secrets: [credentialsKey] },
  async () => {
    const checkouts = await checkoutCollection
      .where("status", "==", "pending")
      .where("expiresAt", "<=", new Date())
      .limit(MAX_CHECKOUTS_PER_RUN)
      .get();
    for (const chunk of splitIntoChunks(checkouts.docs.map(toRecord), CONCURRENCY)) {
      await Promise.all(chunk.map(expireCheckout));
    }
  },
);
