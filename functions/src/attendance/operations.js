export { addShift } from "./addShift.js";
export { editShift } from "./editShift.js";
export { recordAttendance } from "./recordAttendance.js";
export { voidShift } from "./voidShift.js";
