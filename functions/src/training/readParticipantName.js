import { getStaffCollection } from "../staff/staffRecords.js";

/** Returns the name on the enrollment's certificate, or else the participant's current name. */
export async function readParticipantName({ businessId, staffId, staffName, certificateNo }) {
  if (certificateNo) return staffName;
  const staff = await getStaffCollection(businessId).doc(staffId).get();
  return staff.exists ? staff.get("name") : staffName;
}
