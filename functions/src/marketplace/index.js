import { credentialsKey } from "../shared/credentials.js";
import { defineCallable } from "../shared/defineCallable.js";
import * as operations from "./operations.js";

export const marketplace = defineCallable(operations, { secrets: [credentialsKey] });

export { expirePurchases } from "./expirePurchases.js";
export { handleGatewayWebhook } from "./handleGatewayWebhook.js";
export { updateSellerListings } from "./updateSellerListings.js";
