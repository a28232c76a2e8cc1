// Uses Application Default Credentials, and the Firebase project that GCLOUD_PROJECT names.
import { parseArgs } from "node:util";
import { grantOrganizerRole, revokeOrganizerRole } from "../functions/src/training/organizers.js";

const USAGE = `Usage:
  GCLOUD_PROJECT=<project id> node scripts/grantOrganizer.js <email> "<organization name>"
  GCLOUD_PROJECT=<project id> node scripts/grantOrganizer.js --revoke <email>`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { revoke: { type: "boolean" } },
});
const [email, organizationName] = positionals;

if (!process.env.GCLOUD_PROJECT || positionals.length !== (values.revoke ? 1 : 2)) {
  console.error(USAGE);
  process.exitCode = 1;
} else if (values.revoke) {
  await revokeOrganizerRole(email);
  console.log(`Revoked the organizer role from ${email}.`);
} else {
  await grantOrganizerRole(email, organizationName);
  console.log(`Granted the organizer role to ${email}, as "${organizationName}".`);
}
