import { defineString } from "firebase-functions/params";

export const webBaseUrl = defineString("WEB_BASE_URL", {
  description: "The public URL of the web function, without a trailing slash",
});
export const contactName = defineString("CONTACT_NAME", {
  description: "The person or company that runs this deployment, as the privacy policy names it",
});
export const contactEmail = defineString("CONTACT_EMAIL", {
  description: "The public address for privacy and account deletion requests",
});
