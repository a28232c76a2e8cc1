import { certificateNameSchema } from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { readOwnEnrollments, requireCertificate } from "./certificates.js";
import { requireOrganizer } from "./organizers.js";

export const correctCertificateName = defineOperation(
  { schema: certificateNameSchema },
  async ({ courseId, certificateNo, staffName }, { userId }) => {
    const organizer = await requireOrganizer(userId);

    await firestore.runTransaction(async (transaction) => {
      const snapshots = await readOwnEnrollments(transaction, courseId, organizer);
      transaction.update(requireCertificate(snapshots, certificateNo).ref, { staffName });
    });
  },
);
