import { FieldValue } from "firebase-admin/firestore";
import { getBusinessReference } from "../shared/firebase.js";

/** Makes the next payslip of `staffId` compare the attendance of `dates` with what was paid. */
export function writeRecheckDates(transaction, { businessId, staffId, dates }) {
  const reference = getBusinessReference(businessId).collection("wageAccounts").doc(staffId);
  transaction.set(reference, { recheckDates: FieldValue.arrayUnion(...dates) }, { merge: true });
}
