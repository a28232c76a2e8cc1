import { defineInt, defineString, select } from "firebase-functions/params";
import { DomainError } from "../../../../domain/DomainError.js";
import { GATEWAY_MODES } from "../../../../domain/marketplace/gateway.js";

const acceptedMode = defineString("MIDTRANS_MODE", { input: select(GATEWAY_MODES) });
export const snapBaseUrl = defineString("MIDTRANS_SNAP_BASE_URL", {
  description: "The origin of the Snap API for MIDTRANS_MODE",
});
export const apiBaseUrl = defineString("MIDTRANS_API_BASE_URL", {
  description: "The origin of the /v2 API for MIDTRANS_MODE",
});
export const timeoutMs = defineInt("MIDTRANS_TIMEOUT_MS", { default: 10_000 });
export const functionsBaseUrl = defineString("FUNCTIONS_BASE_URL", {
  description: "The public URL of this project's functions, without a trailing slash",
});

const PRODUCTION_ORIGINS = new Map([
  [snapBaseUrl, "https://app.midtrans.com"],
  [apiBaseUrl, "https://api.midtrans.com"],
]);

/** Returns MIDTRANS_MODE. Throws when a base URL belongs to the other mode. */
export function getAcceptedMode() {
  const mode = acceptedMode.value();
  for (const [baseUrl, productionOrigin] of PRODUCTION_ORIGINS) {
    const urlMode = new URL(baseUrl.value()).origin === productionOrigin ? "production" : "sandbox";
    if (urlMode !== mode) {
      throw new DomainError(
        "gateway/misconfigured",
        `${baseUrl.name} "${baseUrl.value()}" does not belong to MIDTRANS_MODE "${mode}"`,
      );
    }
  }
  return mode;
}
