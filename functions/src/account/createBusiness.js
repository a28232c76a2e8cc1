import { FieldValue } from "firebase-admin/firestore";
import { newBusinessSchema } from "../../../domain/account/account.js";
import { branchSchema, toBranchFields } from "../../../domain/branches/branch.js";
import { CURRENT_FORMAT } from "../../../domain/migration/storedFormat.js";
import { DEFAULT_FRAGRANCES } from "../../../domain/services/fragrances.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { readOwnStaff, requireEmail, writeNewStaff } from "../staff/staffRecords.js";

const DEFAULT_SETTINGS = {
  pointsPerIdr: 0.01,
  fragrances: DEFAULT_FRAGRANCES,
  rounding: null,
  maxDiscountPercent: 20,
  pieceRateStages: [],
  expenseCategories: {},
  gateway: null,
  hasChatChannel: false,
  hasPrepaid: false,
};

/** A user belongs to one business, so a repeated call returns the existing `businessId`. */
export const createBusiness = defineOperation(
  { schema: newBusinessSchema },
  async ({ name, city, ownerName, branch }, { userId }) => {
    const email = await requireEmail(userId);

    return firestore.runTransaction(async (transaction) => {
      const savedStaff = await readOwnStaff(transaction, userId);
      if (savedStaff) return { businessId: savedStaff.businessId };

      const businessReference = firestore.collection("businesses").doc();
      const branchReference = businessReference.collection("branches").doc();
      const businessId = businessReference.id;
      const branchId = branchReference.id;
      const createdAt = FieldValue.serverTimestamp();

      transaction.create(businessReference, {
        name,
        city,
        ownerId: userId,
        ...DEFAULT_SETTINGS,
        format: CURRENT_FORMAT,
        createdAt,
      });
      transaction.create(branchReference, {
        ...toBranchFields(branchSchema.parse(branch)),
        businessId,
        createdAt,
      });
      transaction.create(businessReference.collection("codePrefixes").doc(branch.codePrefix), {
        branchId,
      });
      writeNewStaff(transaction, {
        userId,
        businessId,
        branchId,
        role: "owner",
        name: ownerName,
        email,
      });
      return { businessId };
    });
  },
);
