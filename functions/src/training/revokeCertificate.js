import { revocationSchema } from "../../../domain/training/enrollment.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";
import { readOwnEnrollments, requireCertificate } from "./certificates.js";
import { requireOrganizer } from "./organizers.js";

/** Turns a mistaken pass into a fail. A later pass gets a new number, and a repeat changes nothing. */
export const revokeCertificate = defineOperation(
  { schema: revocationSchema },
  async ({ courseId, certificateNo, reason }, { userId }) => {
    const organizer = await requireOrganizer(userId);

    await firestore.runTransaction(async (transaction) => {
      const snapshots = await readOwnEnrollments(transaction, courseId, organizer);
      const isRepeat = snapshots.some(
        (snapshot) => snapshot.get("revocation")?.certificateNo === certificateNo,
      );
      if (isRepeat) return;
      transaction.update(requireCertificate(snapshots, certificateNo).ref, {
        status: "failed",
        certificateNo: null,
        revocation: { certificateNo, reason },
      });
    });
  },
);
