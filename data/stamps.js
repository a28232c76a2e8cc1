import { serverTimestamp } from "firebase/firestore";
import { createStaffStamp } from "../domain/stamp.js";

export function createAuthorFields(client) {
  return { staffId: client.staff.id, staffName: client.staff.name };
}

/** Returns who acts and when, for a timeline entry. */
export function createStamp(client) {
  return createStaffStamp(client.staff, serverTimestamp());
}
