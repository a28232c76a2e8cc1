import { env } from "node:process";
import { ACCOUNT_ID, PHONE_NUMBER_ID } from "../../dev/servers/whatsApp/account.js";
import { createId } from "./clients.js";

/** Returns the credential of a new account on the fake Cloud API. */
export function createChannelCredential() {
  return { accountId: ACCOUNT_ID, phoneNumberId: PHONE_NUMBER_ID, accessToken: `EAA${createId()}` };
}

/** Returns `{ to, text }` for each message that the fake Cloud API accepted. */
export async function listSentMessages({ accessToken }) {
  const response = await fetch(`${env.WHATSAPP_API_BASE_URL}/sent-messages`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  return response.json();
}
