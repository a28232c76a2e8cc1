// Uses Application Default Credentials, and the Firebase project that GCLOUD_PROJECT names.
import { parseArgs } from "node:util";
import {
  allowListing,
  deleteListingReports,
  listListingReports,
  removeListing,
} from "../functions/src/marketplace/moderation.js";

const USAGE = `Usage:
  GCLOUD_PROJECT=<project id> node scripts/removeListing.js --reports
  GCLOUD_PROJECT=<project id> node scripts/removeListing.js <productId>
  GCLOUD_PROJECT=<project id> node scripts/removeListing.js --dismiss <productId>
  GCLOUD_PROJECT=<project id> node scripts/removeListing.js --allow <productId>`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    reports: { type: "boolean" },
    dismiss: { type: "boolean" },
    allow: { type: "boolean" },
  },
});
const [productId] = positionals;

if (!process.env.GCLOUD_PROJECT || positionals.length !== (values.reports ? 0 : 1)) {
  console.error(USAGE);
  process.exitCode = 1;
} else if (values.reports) {
  const reports = await listListingReports();
  // Logging an object escapes the control characters in users' text.
  reports.forEach(({ id, ...report }) => console.log(report));
  console.log(`Open reports: ${reports.length}.`);
} else if (values.dismiss) {
  console.log(`Dismissed reports: ${await deleteListingReports("productId", productId)}.`);
} else if (values.allow) {
  console.log("Allowed", { title: await allowListing(productId) });
} else {
  const { title, sellerName } = await removeListing(productId);
  console.log("Removed", { title, sellerName });
}
