// The WhatsApp Cloud API. A `credential` is `{ accountId, phoneNumberId, accessToken }`.
import { defineString } from "firebase-functions/params";
import { DomainError } from "../../../domain/DomainError.js";

const baseUrl = defineString("WHATSAPP_API_BASE_URL", {
  description: "The Graph API's origin and version, without a trailing slash",
});
const TIMEOUT_MS = 10_000;
const INVALID_PARAMETER_CODE = 100;
const ERROR_CODES = {
  190: "chat/invalid-token",
  132001: "chat/template-not-approved",
  132015: "chat/template-not-approved",
  132016: "chat/template-not-approved",
};

async function fetchJson({ accessToken }, path, body) {
  const response = await fetch(`${baseUrl.value()}/${path}`, {
    method: body ? "POST" : "GET",
    headers: { Authorization: `Bearer ${accessToken}`, "Content-Type": "application/json" },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status >= 500) throw new Error(`status ${response.status}`);
  return { isOk: response.ok, json: await response.json() };
}

/**
 * Sends a POST with `body`, or else a GET. After "chat/unreachable" the request may still have
 * taken effect; every other DomainError is a definite rejection.
 */
export async function requestCloudApi(credential, path, body) {
  const { isOk, json } = await fetchJson(credential, path, body).catch((error) => {
    throw new DomainError("chat/unreachable", `request to ${path} failed: ${error.message}`);
  });
  if (isOk) return json;
  // The API's own message can quote the token, and this error reaches the client.
  const apiCode = json.error?.code;
  throw new DomainError(
    ERROR_CODES[apiCode] ?? "chat/rejected",
    `request to ${path} returned error code ${apiCode}`,
    { apiCode },
  );
}

export function isInvalidParameterError(error) {
  return error.details?.apiCode === INVALID_PARAMETER_CODE;
}
