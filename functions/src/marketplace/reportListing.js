import { FieldValue } from "firebase-admin/firestore";
import { listingReportSchema } from "../../../domain/marketplace/listingReport.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { listingReportCollection } from "./collections.js";
import { requireProduct } from "./products.js";

/** A business has one report for each listing, which a later report replaces. */
export const reportListing = defineOperation(
  { schema: listingReportSchema, roles: OWNER_ROLES },
  async (report, { staff: { businessId } }) => {
    const { id, title, sellerBusinessId, sellerName } = await requireProduct(report.productId);
    await listingReportCollection.doc(`${id}_${businessId}`).set({
      ...report,
      title,
      sellerBusinessId,
      sellerName,
      reporterBusinessId: businessId,
      createdAt: FieldValue.serverTimestamp(),
    });
  },
);
