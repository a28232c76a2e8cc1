/** Returns who acts and when. `at` is a Date, or the client SDK's server timestamp. */
export function createStaffStamp(staff, at) {
  return { staffId: staff.id, staffName: staff.name, at };
}
